import type { Catalog } from '../Catalog';

export const restaurant: Catalog<'restaurant'> = {
  verified: 'موثّق',
  favourite: 'مفضّل',
  favouritesFull: 'لديك {{max}} مطعم في المفضلة. أزل واحدًا أولًا.',
  status: {
    open: 'مفتوح',
    paused: 'متوقف مؤقتًا',
    closed: 'مغلق',
  },
  until: 'حتى {{time}}',
  notice: {
    paused: '{{name}} متوقف مؤقتًا.',
    closed: '{{name}} مغلق.',
  },
  opens: {
    today: 'يفتح على الساعة {{time}}.',
    tomorrow: 'يفتح غدًا على الساعة {{time}}.',
    later: 'يفتح يوم {{day}} على الساعة {{time}}.',
  },
  pickupOnly: 'خارج منطقة التوصيل، الاستلام فقط',
  outsideArea: 'خارج منطقة التوصيل',
  stats: {
    fee: 'توصيل بسعر ثابت',
    eta: 'المدة المتوقعة',
    preparation: 'التحضير',
    minimum: 'الحد الأدنى',
    noMinimum: 'لا يوجد',
  },
  hours: {
    title: 'أوقات العمل',
    usual: 'الأوقات المعتادة',
    allDay: '24 ساعة',
    dates: 'من {{start}} إلى {{end}}',
  },
  categories: 'الفئات',
  soldOut: 'نفد',
  inBasket: 'في السلة',
  offline: 'لا يوجد اتصال. ربما تغيّرت هذه القائمة.',
  emptyMenu: {
    title: 'القائمة قيد الإعداد',
    message: 'لا يقدّم هذا المطعم أي طبق حاليًا.',
  },
  notFound: {
    title: 'المطعم غير متاح',
    message: 'لم يعد هذا المطعم متاحًا على حومة.',
  },
  browse: 'عرض المطاعم',
};
