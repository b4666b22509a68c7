import type { Catalog } from '../Catalog';

export const checkout: Catalog<'checkout'> = {
  title: 'تأكيد الطلب',
  placeOrder: 'تأكيد الطلب',
  totalToPay: 'المبلغ الإجمالي',
  placed: 'أُرسل الطلب رقم {{number}}.',
  switchToPickup: 'الاستلام من المطعم',
  viewOrders: 'عرض',
  signInPrompt: 'سجّل الدخول لإرسال الطلب. سلتك محفوظة.',
  empty: {
    title: 'سلتك فارغة',
    action: 'عرض المطاعم',
  },
  address: {
    title: 'عنوان التوصيل',
    new: 'عنوان جديد',
    eta: 'التوصيل خلال {{range}}',
    emptyTitle: 'أين نوصل طلبك؟',
    emptyMessage: 'ليس لديك عنوان بعد.',
    loadError: 'تعذّر تحميل عناوينك.',
  },
  pickup: {
    eta: 'جاهز خلال {{duration}} تقريبًا',
    switchToDelivery: 'أريد التوصيل',
  },
  payment: {
    delivery: {
      title: 'الدفع نقدًا عند التسليم',
      subtitle: 'تدفع عند استلام طلبك',
    },
    pickup: {
      title: 'الدفع نقدًا في المطعم',
      subtitle: 'تدفع عند استلام طلبك',
    },
  },
  change: {
    title: 'أحتاج صرف…',
    optional: '(اختياري)',
    none: 'لا',
    other: 'آخر',
    amount: 'المبلغ الذي ستدفعه',
    invalid: 'تحقّق من المبلغ الذي ستدفعه.',
    belowTotal: 'أدخل المبلغ الإجمالي على الأقل: {{total}}',
    due: 'سيُرجع لك الموصّل {{amount}}',
  },
  blockers: {
    offline: 'لا يوجد اتصال. سلتك محفوظة.',
    unlisted: 'لم يعد {{name}} يستقبل الطلبات.',
    noAddress: 'أضف عنوانًا لإرسال الطلب.',
    outsideArea: 'لا يوصّل {{name}} إلى هذا العنوان. اختر عنوانًا أقرب.',
    pickupUnavailable: 'لم يعد {{name}} يوفّر الاستلام من المطعم.',
  },
  unanswered: {
    retry: 'لم يتأكد طلبك. أعد المحاولة: لن يُرسل مرتين.',
    changed: 'لم تتأكد محاولتك السابقة. سنتحقق منها قبل إرسال هذا الطلب.',
  },
  earlier: {
    title: 'طلبك السابق أُرسل بالفعل',
    message: 'أنشأت محاولتك السابقة هذا الطلب. لم يُرسل أي طلب آخر.',
    open: 'عرض هذا الطلب',
    keepBasket: 'الاحتفاظ بسلتي',
  },
  diff: {
    title: 'تغيّرت قائمة الطعام',
    feeTitle: 'تغيّرت رسوم التوصيل',
    message: 'لم يُرسل طلبك بعد. راجع هذه التغييرات.',
    kinds: {
      unavailable: 'نفد، يُحذف',
      option_removed: 'إضافة محذوفة',
      price_changed: 'سعر جديد',
    },
    withoutOptions: 'بدون: {{options}}',
    deliveryFee: 'رسوم التوصيل',
    oldAmount: 'السعر السابق',
    newTotal: 'الإجمالي الجديد',
    allUnavailable: 'لم يعد أي طبق من سلتك متوفرًا.',
    changeTooLow: 'الإجمالي الجديد أكبر من المبلغ الذي كنت ستدفعه.',
    update: 'تحديث السلة',
    chooseOthers: 'اختيار أطباق أخرى',
    backToBasket: 'العودة إلى السلة',
  },
};
