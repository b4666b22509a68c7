import type { Catalog } from '../Catalog';

export const orders: Catalog<'orders'> = {
  title: 'الطلب رقم {{number}}',
  status: {
    placed: 'أُرسل',
    accepted: 'مقبول',
    preparing: 'قيد التحضير',
    ready: 'جاهز',
    picked_up: 'في الطريق',
    delivered: 'تم التوصيل',
    collected: 'تم الاستلام',
    rejected: 'مرفوض',
    cancelled: 'ملغى',
  },
  reasons: {
    item_sold_out: 'نفد أحد الأطباق',
    too_busy: 'الطلبات كثيرة حاليًا',
    closing: 'المطعم على وشك الإغلاق',
    no_courier: 'لا يوجد موصِّل متاح',
    not_collected: 'لم يُستلم الطلب',
    customer_absent: 'الزبون غير موجود',
    customer_refused: 'رفض الزبون الطلب',
    accept_timeout: 'لم يرد المطعم في الوقت المحدد',
    other: 'سبب آخر',
  },
  rejectedByRestaurant: 'رفض المطعم الطلب.',
  cancelledBy: {
    self: 'ألغيتَ هذا الطلب.',
    customer: 'ألغى الزبون الطلب.',
    restaurant: 'ألغى المطعم الطلب.',
    driver: 'ألغى الموصِّل الطلب.',
    admin: 'ألغى فريق حومة الطلب.',
    system: 'أُلغي الطلب تلقائيًا.',
  },
  reasonSheet: {
    reason: 'السبب',
    details: 'توضيح (اختياري)',
    hint: 'سيرى الزبون هذه الرسالة.',
    codeRequired: 'اختر سببًا.',
    textRequired: 'اكتب السبب.',
  },
};
