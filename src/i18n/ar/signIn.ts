import type { Catalog } from '../Catalog';

export const signIn: Catalog<'signIn'> = {
  brandName: 'حومة',
  phone: {
    title: 'رقم هاتفك',
    message: 'سنرسل لك رمزًا برسالة قصيرة لتتمكن من الطلب.\nسلتك محفوظة.',
    label: 'رقم الهاتف',
    invalid: 'أدخل رقم هاتف محمول مغربيًا يبدأ بـ 06 أو 07.',
    submit: 'إرسال الرمز',
    privacy: 'كيف نستعمل رقمك',
  },
  code: {
    title: 'أدخل الرمز',
    sentTo: 'أُرسل إلى <phone/>، وهو صالح لمدة {{duration}}.',
    label: 'رمز من 6 أرقام',
    resend: 'إعادة إرسال الرمز',
    resendIn: 'إعادة إرسال الرمز بعد {{countdown}}',
    resent: 'تم إرسال رمز جديد.',
    incorrect_zero: 'الرمز غير صحيح. لم تبقَ لك أي محاولة.',
    incorrect_one: 'الرمز غير صحيح. بقيت لك محاولة واحدة.',
    incorrect_two: 'الرمز غير صحيح. بقيت لك محاولتان.',
    incorrect_few: 'الرمز غير صحيح. بقيت لك {{count}} محاولات.',
    incorrect_many: 'الرمز غير صحيح. بقيت لك {{count}} محاولة.',
    incorrect_other: 'الرمز غير صحيح. بقيت لك {{count}} محاولة.',
  },
  name: {
    title: 'مرحبًا بك في الحومة',
    message: 'هذا طلبك الأول؟ أخبرنا باسمك.',
    label: 'الاسم الكامل',
  },
  prompt: {
    title: 'سجّل الدخول',
    action: 'تسجيل الدخول',
  },
};
