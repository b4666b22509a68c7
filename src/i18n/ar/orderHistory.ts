import type { Catalog } from '../Catalog';

export const orderHistory: Catalog<'orderHistory'> = {
  title: 'الطلبات',
  active: 'الجارية',
  past: 'السابقة',
  track: 'تتبع الطلب',
  activeCount_zero: 'لا طلبات جارية',
  activeCount_one: 'طلب واحد جارٍ',
  activeCount_two: 'طلبان جاريان',
  activeCount_few: '{{count}} طلبات جارية',
  activeCount_many: '{{count}} طلبًا جاريًا',
  activeCount_other: '{{count}} طلب جارٍ',
  signInPrompt: 'تتبّع طلباتك واطّلع على إيصالاتك.',
  empty: {
    title: 'لا توجد طلبات بعد',
    message: 'ستظهر طلباتك وإيصالاتك هنا.',
    action: 'عرض المطاعم',
  },
  receipt: 'الإيصال',
  statusHistory: 'سجل الطلب',
};
