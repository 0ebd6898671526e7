import type { StackParams } from '../../navigation/routes';

/** A screen that opens above the tabs at start. */
export type InitialRoute = {
  [Name in keyof StackParams]: { readonly name: Name; readonly params: StackParams[Name] };
}[keyof StackParams];
