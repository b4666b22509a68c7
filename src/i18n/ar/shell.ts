import type { Catalog } from '../Catalog';

export const shell: Catalog<'shell'> = {
  tabs: {
    Home: 'الرئيسية',
    Orders: 'الطلبات',
    Basket: 'السلة',
    Board: 'الطلبات',
    Menu: 'القائمة',
    Settings: 'الإعدادات',
    Jobs: 'التوصيلات',
    Earnings: 'الأرباح',
    Verifications: 'التحقق',
    AdminOrders: 'الطلبات',
    Zones: 'المناطق',
    Account: 'الحساب',
  },
  sessionExpired: 'انتهت جلستك. سجّل الدخول من جديد، فسلتك محفوظة.',
  unsupportedVersion: {
    title: 'حدّث تطبيق حومة',
    message: 'لم يعد هذا الإصدار مدعومًا. ثبّت آخر إصدار للمتابعة، فسلتك محفوظة.',
    action: 'تحديث',
  },
  crash: {
    title: 'حدثت مشكلة',
    message: 'تعذّر عرض هذه الشاشة. سلتك وطلباتك محفوظة.',
  },
};
