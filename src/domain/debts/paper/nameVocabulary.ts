import { createVocabulary } from './vocabulary';

/** The syllables of common family and given names. "Chung" and "Tính" are left out, as slang for paying. */
export const isNameSyllable = createVocabulary(
  `ái, an, ân, anh, ánh, âu, ba, bá, bắc, bách, bạch, ban, băng, bằng, bảo, bảy, bích, biên, bình,
  bội, bửu, ca, cầm, cẩm, cần, cẩn, cảnh, cao, cát, chấn, chánh, châu, chi, chí, chiến, chiêu,
  chín, chinh, chính, chu, chương, công, cúc, cương, cường, dạ, đắc, đại, đàm, dân, đan, đăng,
  danh, đào, đạo, đạt, di, diễm, điền, diệp, điệp, diệu, đinh, đình, định, độ, đoan, đoàn, doanh,
  đông, đồng, du, dư, duẩn, đức, dung, dũng, dương, duy, duyên, duyệt, gấm, gia, giang, giao,
  giáp, giàu, hà, hạ, hai, hải, hân, hằng, hạnh, hào, hảo, hậu, hiên, hiến, hiền, hiển, hiệp,
  hiếu, hiệu, hoa, hoà, hòa, hoài, hoan, hoàn, hoàng, học, hội, hồng, hợp, huân, huấn, huê, huế,
  huệ, hùng, hưng, hương, hướng, hường, hữu, huy, huyền, huỳnh, kha, khả, khắc, khải, khang,
  khanh, khánh, khiêm, khoa, khôi, khuê, khương, khuyên, kiên, kiệt, kiều, kim, kỳ, lai, lài, lam,
  lâm, lan, lân, lành, lập, lê, lễ, lệ, lịch, liêm, liên, liễu, linh, lĩnh, loan, lộc, lợi, long,
  lụa, luân, luận, luật, lực, lương, lượng, lưu, luyến, luyện, ly, lý, mai, mẫn, mận, mạnh, mậu,
  mây, mến, mi, miên, minh, mơ, mộng, mười, my, mỹ, na, nam, năm, nga, ngà, ngân, nghi, nghị,
  nghĩa, nghiêm, nghiệp, ngoan, ngọc, ngôn, nguyên, nguyễn, nguyện, nguyệt, nhã, nhàn, nhân, nhạn,
  nhất, nhật, nhi, nhiên, nhơn, như, nhuận, nhung, nhựt, ninh, nữ, nương, oanh, phát, phi, phong,
  phú, phúc, phùng, phụng, phước, phương, phượng, quân, quang, quảng, quế, quí, quốc, quy, quý,
  quyên, quyền, quyết, quỳnh, sa, sâm, san, sang, sáng, sanh, sáu, sen, sĩ, sinh, sơn, sương, sỹ,
  tài, tám, tâm, tân, tấn, tèo, thạch, thái, thắm, thân, thăng, thắng, thanh, thành, thạnh, thao,
  thảo, thế, thi, thị, thiên, thiện, thiệu, thìn, thịnh, thơ, thọ, thoa, thoại, thơm, thông,
  thống, thu, thư, thuần, thuận, thuật, thục, thức, thực, thương, thường, thuý, thuỳ, thuỵ, thuỷ,
  thùy, thúy, thụy, thủy, thy, tiên, tiến, tiệp, tiểu, tín, tình, tịnh, tố, toàn, toản, tôn, trà,
  trâm, trầm, trân, trần, trang, tri, trí, triết, triều, triệu, trinh, trình, trịnh, trọng, trúc,
  trực, trung, trương, trường, tú, tư, tự, tuân, tuấn, tuệ, tùng, tươi, tường, tưởng, tuyên,
  tuyến, tuyền, tuyển, tuyết, tý, uy, uyên, uyển, vân, văn, vi, vĩ, viên, viễn, viết, việt, vinh,
  vĩnh, vũ, vui, vương, vượng, vy, vỹ, xoan, xuân, xuyến, ý, yên, yến`,
);

/** Starts what tells one customer from another: a trade, a relative, a location or a trait. */
export const isDescriptionStart = createVocabulary(
  `bán, buôn, làm, thợ, sửa, may, chạy, lái, xe, tài xế, xây, cơ khí, sơn nước, honda, grab, taxi,
  phụ xe, phụ bếp, phụ quán, vận tải, bốc vác, văn phòng, bưu điện, dạy, hưu, gội, massage, photo,
  game, bất động sản, bđs, môi giới, bảo hiểm, kỹ sư, cán bộ, nhân viên, nv, quản lý, hải sản,
  đầu bếp, tạp vụ, lao công, nấu, chở, đánh cá, máy, cầm đồ, trầu, bắp, khoai, mía, sài gòn,
  hà nội, shipper, giáo, gv, y, dược, bảo vệ, thu ngân, kế toán, công an, công nhân, bộ đội,
  phụ hồ, giúp việc, ve chai, vé, cắt, hớt, uốn, tóc, nail, spa, hàn, mộc, nhôm, sắt, điện, rửa,
  nuôi, trồng, thầu, chủ, trưởng, sếp, lính, sinh viên, sv, học sinh, thuê, công trình, ngân hàng,
  uỷ ban, ủy ban, quán, tiệm, shop, cửa, sạp, quầy, vựa, lò, xưởng, kho, công ty, cty, đại lý,
  trại, vườn, gara, karaoke, net, bida, mỹ phẩm, thẩm mỹ, vlxd, vật liệu, online, fb, face,
  facebook, zalo, sinh tố, hột, hoa quả, trà, chè, cháo, xôi, ốc, hủ, lẩu, nhậu, gà, vịt, heo, bò,
  dê, tôm, cua, ếch, trái, dừa, chuối, lúa, đậu, tàu, vàng, vải, giày, than, củi, cây, vợ, chồng,
  con, mẹ, má, bố, cha, nội, ngoại, dâu, rể, bạn, cu, thằng, cụ, nhóc, sui, họ, người, khách,
  công nợ, nhà, ở, gần, cạnh, kế, sát, sau, bên, đối diện, đầu, cuối, trong, ngoài, trên, dưới,
  ngã, cầu, cổng, chùa, trường, trạm, bệnh viện, chung cư, phố, làng, bến, núi, sông, biển, ruộng,
  quê, miền, béo, mập, ú, bự, to, gầy, ốm, còi, lùn, lớn, nhỏ, già, trẻ, đen, trắng, đỏ, râu, hói,
  trọc, xoăn, quăn, cận, kính, móm, sún, điếc, què, xăm, xinh, đẹp, mới, cả`,
);
