import type { Catalog } from '../Catalog';

export const basket: Catalog<'basket'> = {
  title: 'السلة',
  view: 'عرض السلة',
  checkout: 'متابعة',
  addMore: 'إضافة أطباق أخرى',
  unitPrice: '{{price}} للوحدة',
  flatFeeNotice: 'رسوم التوصيل {{fee}} مهما كان مبلغ سلتك.',
  belowMinimum: 'أضف {{amount}} للاستفادة من التوصيل.',
  belowMinimumOrPickup: 'أضف {{amount}} للاستفادة من التوصيل، أو اختر الاستلام.',
  pickupUnavailable: 'لا يوفّر هذا المطعم خدمة الاستلام. اختر التوصيل.',
  outsideArea: 'لا يوصّل هذا المطعم إلى الحي المختار في الرئيسية.',
  offline: 'لا يوجد اتصال. سلتك محفوظة.',
  empty: {
    title: 'سلتك فارغة',
    message: 'مطاعم حيّك على بُعد خطوات منك.',
  },
  clear: {
    action: 'إفراغ',
    title: 'إفراغ السلة؟',
    message: 'ستتم إزالة جميع الأصناف.',
    confirm: 'إفراغ السلة',
  },
  keep: 'الاحتفاظ بسلتي',
  replace: {
    title: 'بدء سلة جديدة؟',
    message: 'يكون الطلب من مطعم واحد فقط. سيتم إفراغ سلتك الحالية.',
    confirm: 'استبدال السلة',
  },
  item: {
    options: 'الإضافات',
    note: 'ملاحظة للمطعم',
    notePlaceholder: 'بدون حار، مطهو جيدًا…',
    qty: 'الكمية',
    update: 'تحديث',
  },
  limit: {
    lineQty: 'يمكنك طلب {{max}} من هذا الطبق على الأكثر، بما في ذلك ما في سلتك.',
    lineCount: 'سلتك ممتلئة: {{max}} طبقًا مختلفًا على الأكثر.',
  },
};
