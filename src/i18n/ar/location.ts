import type { Catalog } from '../Catalog';

export const location: Catalog<'location'> = {
  map: 'الخريطة: حرّكها لوضع العلامة',
  pinAddress: 'عنوان العلامة',
  useMyPosition: 'استعمال موقعي',
  outsideMorocco: {
    title: 'العلامة خارج المغرب',
    message: 'حرّك الخريطة أو ابحث عن حي.',
  },
  search: {
    open: 'بحث',
    title: 'البحث عن مكان',
    placeholder: 'المدينة أو الحي',
    empty: 'لم نجد هذا المكان. جرّب أقرب مدينة، ثم حرّك الخريطة.',
  },
  failure: {
    denied: 'الوصول إلى الموقع غير مسموح. حرّك الخريطة أو ابحث عن حي.',
    unavailable: 'تعذّر تحديد موقعك. فعّل خدمة الموقع في الهاتف، ثم أعد المحاولة.',
    outsideMorocco: 'أنت خارج المغرب. ابحث عن مدينة أو حي.',
  },
  blocked: {
    title: 'الوصول إلى الموقع غير مسموح',
    message: 'اسمح بالوصول إلى الموقع من إعدادات الهاتف، أو حرّك الخريطة يدويًا.',
    openSettings: 'فتح الإعدادات',
  },
};
