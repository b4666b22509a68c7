import type { Catalog } from '../Catalog';

export const discovery: Catalog<'discovery'> = {
  deliverTo: 'التوصيل إلى',
  pickUpNear: 'الاستلام قرب',
  locating: 'جارٍ تحديد الموقع…',
  changeLanguage: '{{glyph}}، تغيير اللغة',
  search: 'ابحث عن مطعم أو طبق',
  favouritesOnly: 'المفضلة فقط',
  sections: {
    nearby: 'بالقرب منك',
    nearbyDetail: 'أقل من 3 كلم',
    farther: 'أبعد قليلًا',
  },
  deliveryFee: 'التوصيل {{fee}}',
  readyIn: 'جاهز خلال {{duration}}',
  offline: 'لا يوجد اتصال. هذه آخر قائمة محفوظة.',
  empty: {
    area: {
      title: 'لا يوجد مطعم مفتوح هنا',
      message: 'عُد بعد قليل أو جرّب حيًا آخر.',
      action: 'تغيير الحي',
    },
    pickup: {
      title: 'لا يوجد استلام بالقرب منك',
      message: 'لا يوفّر أي مطعم مفتوح خدمة الاستلام.',
      action: 'اختيار التوصيل',
    },
    search: {
      title: 'لا توجد نتائج',
      message: 'لا يوجد مطعم مفتوح أو طبق يطابق بحثك.',
      action: 'عرض كل المطاعم',
    },
    noFavourites: {
      title: 'لا توجد مفضلة بعد',
      message: 'اضغط على القلب في صفحة المطعم لتجده هنا.',
      action: 'عرض كل المطاعم',
    },
    favourites: {
      title: 'لا يوجد مطعم مفضل متاح',
      message: 'مطاعمك المفضلة مغلقة أو لا تخدم هذا الحي.',
      action: 'عرض كل المطاعم',
    },
  },
  picker: {
    title: 'أين أنت؟',
    instruction: 'اختر مدينتك أو حيّك.',
    search: 'المدينة أو الحي',
    noResults: 'لا يوجد مكان مطابق. جرّب أقرب مدينة.',
    useMyPosition: 'استعمال موقعي',
    enableLocation: 'تفعيل تحديد الموقع',
    failure: {
      denied: 'تحديد الموقع غير مفعّل.',
      blocked: 'تحديد الموقع غير مفعّل في الإعدادات.',
      unavailable: 'تعذّر تحديد موقعك.',
      outsideMorocco: 'حومة متوفرة في المغرب فقط.',
    },
  },
};
