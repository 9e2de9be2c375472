import type { PhraseTable } from '../phrase-table';

export const vi: PhraseTable = {
  examples: {
    logWater: 'Thêm một ly nước',
    markSupplementsTaken: 'Tôi đã uống thực phẩm bổ sung',
    startWorkout: 'Bắt đầu tập luyện',
    daySummary: 'Hôm nay của tôi thế nào?',
  },
  words: {
    refusal: `
      đừng chẳng sẽ sắp định mai hôm-qua tối-qua nhắc cần phải nên trừ quên
      mua xóa hủy dừng (chưa|không|muốn|hãy|đi|nhớ)-uống không-(ghi|thêm|tập)
      vitamin-(a|e) (anh|em|chị|cô|bạn)-ấy lát-nữa (đã|vừa)-hết
      bạn-(đã|vừa|uống) cho-(tôi|mình|em)-(một|xin)
      (em|anh|chị|bạn)-(tôi|mình|tớ) mỗi-ngày một-ngày hằng-ngày
      dùng-hết-vitamin tối-nay thời-tiết mấy-giờ đã-dùng-hết-vitamin nước-ngọt
      thôi-tập`,
    question: `
      chưa không bao-nhiêu mấy thế-nào ra-sao sao gì đâu nào à hả nhỉ xem biết
      hiển-thị`,
    greeting: 'này ơi ừ vâng chào xin-chào cảm-ơn',
    request: `
      hãy vui-lòng làm-ơn xin giúp giùm dùm hộ có-thể được-không
      (giúp|giùm|hộ|cho)-(tôi|mình|em)-không được-chứ`,
    urging: 'đi thôi (đi|thôi|luôn|ngay)-nào nhé nha nhá hen nghen',
    pastMarker: 'đã vừa mới rồi xong nãy ban-nãy lúc-nãy vừa-rồi',
    water: 'nước nước-nữa nước-uống nước-(lọc|khoáng|suối)(|-nữa)',
    waterDetail: `
      khoảng tầm chừng chút ít lớn to nhỏ đầy lạnh ấm mát trắng lượng đun-sôi
      nguội cỡ đúng tinh-khiết nóng bự đầu-tiên`,
    supplements: `
      (|thực-phẩm-|thuốc-|viên-|chất-|viên-uống-)bổ-sung thực-phẩm-chức-năng
      thuốc-bổ vitamin thuốc tpcn (bổ-sung|vitamin|chức-năng|thuốc-bổ)-xong
      supplement(|s) thực-phẩm-(bổ-sung|chức-năng)-xong viên-nang
      các-viên-(thuốc|uống|vitamin)`,
    workout: `
      tập (bài|buổi|luyện)-tập tập-luyện thể-dục workout vào-(|bài-|buổi-)tập
      bài-thể-dục thể-thao vận-động tập-(tạ|gym) cardio yoga pilates giãn-cơ
      tập-(|luyện-|thể-dục-)(thôi|nào|đi|thôi-nào|đi-nào)`,
    summary: `
      tóm-tắt tổng-(kết|quan|hợp) báo-cáo tiến-(độ|trình|triển) tình-hình
      thống-kê kết-quả`,
    progress: 'mục-tiêu còn thiếu đủ làm đạt đến-đâu ổn như',
    today: `
      hôm-nay ngày nay (|từ-sáng-)đến-bây-giờ từ-sáng-(đến|tới)-giờ
      hôm-nay-nào`,
    add: 'thêm cộng',
    record: `
      ghi ghi-(nhận|chú|chép) lưu nhập đánh-dấu tích cập-nhật xác-nhận log
      note điền check tick`,
    drank: 'uống uống-đủ',
    took: `
      (đã|vừa|mới)-dùng dùng-(xong|rồi) hoàn-thành
      (bổ-sung|vitamin|chức-năng|thuốc-bổ)-xong
      thực-phẩm-(bổ-sung|chức-năng)-xong (|đã-|vừa-|mới-)dùng-đủ`,
    finished: 'cạn',
    start: `
      bắt-đầu khởi-động mở bật (đến|tới)-giờ sẵn-sàng vào-(|bài-|buổi-)tập
      bắt-đầu-nào bấm-giờ tập-(|luyện-|thể-dục-)(thôi|nào|đi|thôi-nào|đi-nào)`,
    now: 'ngay-bây-giờ',
    preposition: 'lúc sau-khi trước-khi trong-khi',
    circumstance: `
      (sau|trước)-(bữa|khi-ăn|khi-tập|buổi-tập|khi-chạy-bộ|khi-đi-bộ|khi-ngủ-dậy|khi-thức-dậy|khi-đi-ngủ)
      ở-(công-ty|nhà|văn-phòng|phòng-gym)
      (tập|ăn|chạy|chạy-bộ|đi-bộ|ăn-sáng|ăn-trưa|ăn-tối|ăn-cơm)-xong ngủ-dậy`,
    with: 'cùng',
    link: 'của các những loại',
    filler: `
      tôi mình em anh chị tớ tui bạn hết được lại là rằng cho vào ạ luôn ngay
      bây-giờ hồi tất-cả toàn-bộ đầy-đủ muốn buổi sáng trưa chiều tối bữa
      trong nhật-ký (hẹn|bấm|đếm|tính)-giờ đồng-hồ bộ tiếp-theo
      chúng-(ta|mình) ta đây đó nè á ứng-dụng sổ hôm nhanh kế-tiếp
      chương-trình cả việc vô nhân-tiện như-thường-lệ lần-nữa xíu liều lịch-sử
      theo-dõi thì cũng đấy kìa cái phần phiên lên xuống`,
    and: 'và rưỡi lẻ linh với',
    each: 'mỗi',
    point: 'phẩy chấm không-(phẩy|chấm)',
  },
  numbers: {
    0.25: 'phần-tư',
    0.5: 'nửa rưỡi',
    1: 'một mốt',
    2: 'hai',
    3: 'ba',
    4: 'bốn tư',
    5: 'năm lăm lam',
    6: 'sáu',
    7: 'bảy',
    8: 'tám tam',
    9: 'chín',
    10: 'mười mươi',
    100: 'trăm',
    150: '(|một-)trăm-rưỡi',
    250: 'hai-trăm-rưỡi',
    350: 'ba-trăm-rưỡi',
    450: 'bốn-trăm-rưỡi',
    550: 'năm-trăm-rưỡi',
    650: 'sáu-trăm-rưỡi',
    750: 'bảy-trăm-rưỡi',
    850: 'tám-trăm-rưỡi',
    950: 'chín-trăm-rưỡi',
    1000: 'nghìn ngàn',
  },
  units: {
    1: 'mililít mi-li-lít mili-lít mi-li mili ml-nữa',
    10: 'xentilít centilít',
    29.57: 'ounce ao-xơ',
    100: 'đềxilít',
    1000: 'lít lít-nữa',
  },
  containers: {
    250: '(ly|li|cốc)(|-nữa) tách',
    500: '(chai|bình)(|-nữa)',
  },
};
