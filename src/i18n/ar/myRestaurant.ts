import type { Catalog } from '../Catalog';

export const myRestaurant: Catalog<'myRestaurant'> = {
  notice: {
    pending: 'طلب انضمامك قيد المراجعة.',
    rejected: 'رُفض طلب انضمامك: {{reason}}',
    suspended: 'المطعم موقوف. أكمل الطلبات الجارية، ولن تصلك طلبات جديدة.',
    reason: 'السبب: {{reason}}',
    autoClosed: 'أُغلق المطعم تلقائيًا: بقي طلبان دون رد.',
    paused: 'متوقف مؤقتًا حتى {{time}}.',
    outsideHours: 'خارج أوقات العمل: لا تصلك طلبات.',
    nextOpening: 'الفتح القادم: {{time}}.',
  },
  actions: {
    resubmit: 'تصحيح',
    reopen: 'إعادة الفتح',
    resume: 'استئناف',
  },
  checklist: {
    title: 'قبل الافتتاح',
    progress: '{{done}} من {{total}}',
    done: 'تم',
    verification: {
      title: 'التحقق من طرف حومة',
      hint: 'تابع حالة طلبك',
    },
    menu: {
      title: 'إعداد قائمة الطعام',
      hint: 'أضف طبقًا واحدًا على الأقل',
    },
    hours: {
      title: 'تحديد أوقات العمل',
      hint: 'أيام وساعات الفتح',
    },
  },
  validation: {
    name: 'أدخل اسمًا.',
    maxAmount: '{{amount}} كحد أقصى.',
    prepMinutes: 'بين {{min}} و{{max}} دقيقة.',
  },
};
