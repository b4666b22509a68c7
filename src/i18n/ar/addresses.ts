import type { Catalog } from '../Catalog';

export const addresses: Catalog<'addresses'> = {
  title: 'عناويني',
  subtitle: 'المنزل والعمل وأماكن أخرى',
  count_zero: 'لا عناوين',
  count_one: 'عنوان واحد',
  count_two: 'عنوانان',
  count_few: '{{count}} عناوين',
  count_many: '{{count}} عنوانًا',
  count_other: '{{count}} عنوان',
  add: 'إضافة عنوان',
  default: 'افتراضي',
  setDefault: 'تعيين كافتراضي',
  labels: {
    home: 'المنزل',
    work: 'العمل',
    other: 'آخر',
  },
  empty: {
    title: 'لا عناوين بعد',
    message: 'احفظ عنوانًا ليصلك طلبك حتى الباب.',
  },
  deletion: {
    title: 'حذف هذا العنوان؟',
    message: 'لن تتغير الطلبات التي أرسلتها من قبل.',
  },
  form: {
    pinHint: 'ضع العلامة على بابك',
    labelKind: 'نوع العنوان',
    customLabel: 'اسم العنوان',
    customLabelPlaceholder: 'مثال: دار الوالدة',
    customLabelRequired: 'أعطِ اسمًا لهذا العنوان.',
    details: 'الزنقة، العمارة، الطابق',
    detailsPlaceholder: 'مثال: 24، زنقة الأطلس، الطابق 3',
    detailsRequired: 'أدخل الزنقة أو العمارة.',
    instructions: 'توجيهات للموصّل',
    instructionsPlaceholder: 'مثال: أمام الصيدلية',
    isDefault: 'العنوان الافتراضي',
    save: 'حفظ العنوان',
  },
};
