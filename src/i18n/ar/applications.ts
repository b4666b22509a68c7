import type { Catalog } from '../Catalog';

export const applications: Catalog<'applications'> = {
  title: 'تسجيل مطعمي',
  subtitle: 'دون عمولة على مبيعاتك',
  editTitle: 'تعديل طلب الانضمام',
  name: 'اسم المطعم',
  address: 'العنوان',
  addressPlaceholder: 'الرقم والشارع',
  addressRequired: 'أدخل عنوان المطعم.',
  phone: 'هاتف المطعم',
  minOrder: 'الحد الأدنى',
  preparation: 'التحضير',
  verificationNote: 'يتم التحقق من كل مطعم قبل ظهوره في التطبيق.',
  submit: 'إرسال طلب الانضمام',
  pin: {
    label: 'الموقع',
    choose: 'تحديد على الخريطة',
    chooseHint: 'حيث تُستلم الطلبات',
    required: 'حدّد موقع المطعم على الخريطة.',
    hint: 'مدخل المطعم',
    confirm: 'تأكيد الموقع',
  },
  zone: {
    terms: 'منطقة {{name}} · التوصيل {{fee}}',
    unknown: 'تُحدَّد المنطقة عند التحقق',
  },
  status: {
    title: 'مطعمي',
    phone: 'رقم المطعم',
    prepare: 'التحضير للافتتاح',
    openBoard: 'عرض الطلبات',
    resubmit: 'تصحيح وإعادة الإرسال',
  },
  pending: {
    badge: 'قيد المراجعة',
    title: 'التحقق جارٍ',
    message: 'سيظهر مطعمك في الحي بمجرد التحقق منه.',
  },
  rejected: {
    badge: 'مرفوض',
    title: 'رُفض طلب الانضمام',
    message: 'صحّح طلبك ثم أعد إرساله. قائمتك محفوظة.',
  },
  verified: {
    badge: 'موثّق',
    title: 'مطعم موثّق',
    message: 'لتغيير اسمه أو موقعه، تواصل مع فريق حومة.',
  },
  suspended: {
    badge: 'موقوف',
    title: 'المطعم موقوف',
    message: 'لم يعد الزبناء يرونه. تواصل مع فريق حومة لإعادة تفعيله.',
  },
  withdraw: {
    action: 'سحب طلب الانضمام',
    title: 'سحب طلب الانضمام؟',
    message:
      'ستفقد قائمة هذا المطعم وأوقات عمله وفريقه. يمكنك بعدها تسجيل مطعم آخر أو الانضمام إليه.',
    confirm: 'سحب',
  },
};
