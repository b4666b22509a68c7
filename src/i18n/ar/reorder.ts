import type { Catalog } from '../Catalog';

export const reorder: Catalog<'reorder'> = {
  action: 'إعادة الطلب',
  title: 'إعادة الطلب',
  changesTitle: 'ما تغيّر منذ طلبك',
  changes: {
    unavailable: 'لم يعد متوفرًا',
    optionRemoved: 'الإضافة {{option}} لم تعد متاحة',
    price: '{{current}} بدل {{previous}}',
    pickupUnavailable: 'لم يعد متاحًا: سيتم توصيل الطلب',
  },
  total: 'الإجمالي اليوم',
  replaceWarning: 'سيتم استبدال سلتك من {{restaurant}} ({{items}}).',
  fill: 'ملء السلة',
  replace: 'استبدال السلة',
  nothingAvailable: 'لا يتوفر اليوم أي طبق من هذا الطلب.',
  viewMenu: 'عرض القائمة',
  restaurantGone: 'هذا المطعم لم يعد متاحًا على حومة.',
};
