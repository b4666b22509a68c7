import type { Catalog } from '../Catalog';

export const board: Catalog<'board'> = {
  title: 'الطلبات',
  announcement: 'طلب جديد رقم {{number}}',
  onTheWay: 'في الطريق إلى الزبون',
  deletedCustomer: 'حساب محذوف',
  toggle: {
    label: 'المطعم مفتوح',
    open: 'مفتوح',
    closed: 'مغلق',
  },
  segments: {
    new: 'جديدة',
    kitchen: 'في المطبخ',
    ready: 'جاهزة',
  },
  connection: {
    offline: 'لا يوجد اتصال. لن تصلك الطلبات الجديدة.',
    unreachable: 'الخادم لا يستجيب. لن تصلك الطلبات الجديدة.',
    reconnecting: 'جارٍ إعادة الاتصال… قد تتأخر الطلبات بضع ثوانٍ.',
  },
  empty: {
    new: {
      title: 'لا توجد طلبات جديدة',
      message: 'اترك الصوت مفعّلًا: يرن الهاتف عند كل طلب.',
    },
    closed: {
      title: 'المطعم مغلق',
      message: 'ستصل الطلبات إلى هنا عند فتح المطعم.',
    },
    kitchen: {
      title: 'لا شيء في المطبخ',
      message: 'تظهر هنا الطلبات التي تقبلها.',
    },
    ready: {
      title: 'لا توجد طلبات جاهزة',
      message: 'هنا تنتظر الطلبات الجاهزة الزبون أو الموصّل.',
    },
  },
  card: {
    number: 'رقم {{number}}',
    remaining: 'بقي {{time}}',
    expired: 'انتهت المهلة',
    deliveryDistance: 'توصيل على بعد {{distance}}',
    readyAt: 'جاهز عند {{time}}',
    late: 'متأخر، كان موعده {{time}}',
    note: '{{name}}: {{note}}',
    total: {
      delivery: 'المجموع مع التوصيل',
      pickup: 'المجموع عند الاستلام',
    },
    more: 'خيارات الطلب رقم {{number}}',
  },
  actions: {
    accept: 'قبول',
    reject: 'رفض',
    start_preparing: 'بدء التحضير',
    mark_ready: 'الطلب جاهز',
    mark_collected: 'تسليم للزبون',
    extend_prep_time: 'إضافة 10 دقائق',
    wait_for_courier: 'انتظار',
    use_own_driver: 'نوصّله بأنفسنا',
    use_platform_courier: 'التحويل إلى موصّل حومة',
    replace_courier: 'استبدال الموصّل',
    changeDriver: 'تغيير الموصّل',
  },
  accept: {
    title: 'قبول الطلب رقم {{number}}',
    prepTime: 'مدة التحضير',
    confirm: 'قبول الطلب',
  },
  dispatch: {
    question: 'من سيوصّل الطلب؟',
    platform: 'موصّل حومة',
    platformDetail: 'يُستدعى قبل الجاهزية بـ 5 دقائق',
    self: 'موصّل المطعم',
    selfDetail: 'توصّل الطلب وتقبض ثمنه بنفسك',
  },
  driver: {
    label: 'الموصّل',
    me: '{{name}} (أنا)',
    title: 'من سيوصّل الطلب رقم {{number}}؟',
    message: 'يتلقى هذا الشخص العنوان على هاتفه ويقبض المبلغ من الزبون.',
    confirm: 'إسناد التوصيل',
    scheduled: 'موصّل حومة، يُستدعى قبل الجاهزية بـ 5 دقائق',
    searching: 'جارٍ البحث عن موصّل…',
    assigned: 'قادم لاستلام الطلب',
    arrivesAt: 'يصل إلى الزبون حوالي {{time}}',
    self: 'أنت من يوصّل هذا الطلب',
    openDelivery: 'فتح التوصيل',
    silent: 'لم يرسل هذا الموصّل موقعه منذ أكثر من 5 دقائق.',
  },
  noCourier: {
    alert: 'لم يقبل أي موصّل هذا الطلب.',
    notice: 'لا يوجد موصّل للطلب رقم {{number}}.',
    view: 'عرض',
  },
  decline: {
    soldOut: 'تحديد ما نفد من القائمة',
    rejected: {
      title: 'رفض الطلب رقم {{number}}',
      confirm: 'رفض الطلب',
    },
    cancelled: {
      title: 'إلغاء الطلب رقم {{number}}',
      confirm: 'إلغاء الطلب',
    },
  },
  collect: {
    title: 'تسليم الطلب رقم {{number}}',
    message: 'أكّد بعد قبض المبلغ من {{name}}.',
    amount: 'المبلغ المطلوب',
    change: 'أرجِع {{change}} من {{amount}}',
    confirm: 'تم قبض المبلغ',
  },
  options: {
    placedAt: 'وصل عند {{time}}',
    extended: 'الطلب رقم {{number}}: جاهز عند {{time}}.',
  },
  history: {
    title: 'السجل',
    detail: 'الطلبات السابقة والمداخيل',
    empty: {
      title: 'لا توجد طلبات في هذا اليوم',
      message: 'تظهر هنا الطلبات المنتهية مع مداخيل اليوم.',
    },
  },
  change: {
    placed: 'انتهت مهلة الرد.',
    driver: 'الموصّل: {{name}}.',
    message: 'الطلب رقم {{number}}. {{change}}',
    rejected: 'رُفض من هاتف آخر.',
    other: 'حُدّث من هاتف آخر: {{status}}.',
  },
};
