import { foldText } from '../../search';

/** Tests one lower-case word, or several joined by single spaces. */
type Vocabulary = (phrase: string) => boolean;

/** Matches each phrase with its own accents only. */
function createExactVocabulary(phraseList: string): Vocabulary {
  const phrases = new Set(phraseList.split(/,\s*/));
  return (phrase) => phrases.has(phrase);
}

/** Matches each phrase with its own accents or with none: "trả" and "tra", but not "trà". */
export function createVocabulary(phraseList: string): Vocabulary {
  return createExactVocabulary(`${phraseList}, ${foldText(phraseList)}`);
}

export const isHonorific = createVocabulary(
  'anh, chị, cô, chú, bác, bà, ông, dì, cậu, mợ, thím, dượng, em, bé, cháu, thầy, út, a, c, e',
);

/** The word after one of these is a name, whatever else it could mean. */
export const isNamePrefix = createVocabulary(
  'thị, văn, nguyễn, trần, lê, phạm, huỳnh, phan, võ, đặng, bùi, đỗ, hồ, ngô',
);

/** Often the first half of a given name, as in "Kim Thu". */
export const isMiddleName = createVocabulary(
  'kim, hoài, lệ, bích, cẩm, mộng, diệu, mỹ, xuân, ngọc, thanh, hồng, minh, phương, thiên, hữu, đức, trọng',
);

/** Precedes a number that identifies the customer. Without accents, most of these are names. */
export const isNumberLabel = createExactVocabulary(
  `phòng, căn, hộ, cư, trọ, nhà, số, sạp, quầy, kiot, kiốt, ốt, lô, dãy, khu, block, tổ, ấp, khóm,
  thôn, xóm, đội, hẻm, ngõ, ngách, phường, quận, tầng, lầu, bàn, lớp`,
);

/** Says that an amount was paid, is the shop's own debt, or is otherwise not what is owed. */
export const isPaymentPhrase = createVocabulary(
  `gửi, gởi, cọc, ck, tt, dtt, đtt, xong, rồi, hết, bớt, xoá, xóa, gạch, trước, ok, done, paid, x,
  thanh toán, tất toán, chuyển khoản, tiền mặt, đã trả, đã thu, đã đưa, đã nhận, đã chuyển,
  đã đóng, đã giao, đã nộp, trả lại, trả góp, trả dư, hoàn tiền, hoàn lại, tạm ứng, không nợ,
  ko nợ, k nợ, không còn, mình nợ, tôi nợ, tiệm nợ, shop nợ, mình thiếu, momo, góp, bank,
  ckhoan, đãtrả, t toán, quyết toán, thanh lý, lấy lại, sạch nợ, dứt nợ, ko còn, k còn, tm, cash,
  qr, vcb, true, nợ mối, thiếu lại, để lại, lấy rồi, gữi, gừi, gỡi, trar, ttoan, t t, c k,
  c khoản, chkhoan, zalopay, tính tiền, khuyến mãi, chiết khấu, đem qua, mang qua, cho mượn, cho vay,
  mua của, lấy của`,
);

/** Payment words whose spelling without accents is a common name, such as "Nhan" or "Hoan". */
export const isAccentedPaymentWord = createExactVocabulary(
  'trả, đưa, đã, nhận, chuyển, đóng, nộp, hoàn, thối, trừ, giảm, ứng, huỷ, hủy, đủ, âm, trã, miễn, tặng, bù, cấn, lãi, giả, bắn, đặt, quét, khỏi, đổi',
);

/** Payment words that are names too. Their position in the line decides. */
export const isAmbiguousPaymentWord = createVocabulary(
  'thu, dư, thừa, tra, dua, da, chuyen, nop, tru, giam, ung, am, dong, hoan, nhan',
);

/** The ambiguous payment words that are common anywhere in a name. */
export const isCommonNameWord = createExactVocabulary('thu, dong, hoan, nhan');

/** Before "anh" or "cô", one of these says that somebody owes that person. */
export const isOwingVerb = createVocabulary('nợ, thiếu, vay, mượn');

/** After an ambiguous payment word, one of these makes it a verb: "thu tiền", "tra no". */
export const isPaymentObject = createVocabulary('tiền, nợ, thêm, của, được, cho, lại, về, hụi');

export const isDigitWord = createVocabulary(
  'một, mốt, hai, ba, bốn, tư, năm, lăm, sáu, bảy, bẩy, tám, chín, mười, nửa, vài, mấy',
);

export const isMagnitudeWord = createVocabulary(
  'mươi, chục, trăm, nghìn, ngàn, triệu, tr, tỷ, tỉ, củ, xị, lít, rưỡi',
);

/** The magnitude words that are never part of a name. */
export const isCertainMagnitudeWord = createExactVocabulary(
  'mươi, chục, trăm, nghìn, nghin, ngàn, tr, rưỡi, ruoi',
);

/** Makes the number after it an estimate, a rate, a date or a brand. */
export const isNumberModifier = createExactVocabulary(
  `khoảng, khoang, tầm, chừng, gần, hơn, cỡ, mỗi người, moi nguoi, tháng, ngày, ngay, mùng, mồng, tuần,
  đợt, lần, sn, thứ, quyển, cuốn, đô, usd, bia 333, thuốc 555, thuoc 555`,
);

/** Starts the text that follows a name: "còn nợ", "mua gạo". */
export const isFillerStart = createVocabulary(
  'nợ, còn, thiếu, mua, vay, mượn, lấy, ghi, sđt, đt, số, tổng, tel',
);

export const isFillerWord = createVocabulary(
  'nợ, còn, thiếu, lại, cũ, là, mua, vay, mượn, lấy, thêm, chịu, ghi, sổ, số, tiền, sđt, đt, điện, thoại, tổng, cộng, tel',
);

const GOODS = `hàng, gạo, bia, rượu, thuốc, lá, sữa, gas, ga, nước, ngọt, mắm, muối, đường, dầu, ăn, mì, trứng,
  thịt, cá, rau, bánh, kẹo, cơm, phở, bún, cà, phê, cafe, đá, card, thẻ, cám, phân, bón, xăng, đồ,
  quần, áo, tã, bỉm, tạp, hoá, hóa, chợ, ship, tết, và, bột, giặt`;

/** What a debt is for. Such words become the note of the entry. */
export const isGoodsWord = createVocabulary(GOODS);

/** Without accents, many of these are names, such as "An" and "Hoa". */
export const isAccentedGoodsWord = createExactVocabulary(GOODS);

export const isTotalWord = createVocabulary(
  'tổng, cộng, tất, cả, toàn, bộ, thảy, kết, dồn, số, nợ, tiền, còn, lại, là, tc, total, sum',
);

export const isTotalStart = createVocabulary(
  `tổng cộng, tổng nợ, tổng số, tổng tiền, tổng kết, tổng tháng, tất cả, toàn bộ, cả thảy, cộng dồn,
  cộng lại, cộng trang, mang sang, tạm tính, tổng hợp, tổng khách, t cộng, tc, total, sum`,
);
