import type { Catalog } from '../Catalog';

export const team: Catalog<'team'> = {
  title: 'الفريق',
  roles: {
    owner: 'مالك',
    staff: 'موظف',
  },
  roleHints: {
    owner: 'يدير الفريق أيضًا',
    staff: 'الطلبات والقائمة والإعدادات',
  },
  you: 'أنت',
  ownersOnly: 'المالكون وحدهم يديرون الفريق.',
  invite: {
    title: 'إضافة عضو',
    phone: 'رقم الهاتف المحمول',
    hint: 'يسجّل زميلك الدخول إلى حومة بهذا الرقم، ثم يقبل الدعوة من «الحساب».',
    role: 'الدور',
    submit: 'دعوة',
  },
  sent: {
    title: 'دعوات في الانتظار',
    cancel: 'إلغاء دعوة {{phone}}',
  },
  promote: 'تعيينه مالكًا',
  demote: 'جعله موظفًا',
  remove: {
    action: 'إزالة من الفريق',
    title: 'إزالة {{name}}؟',
    message: 'سيفقد هذا العضو فورًا الوصول إلى الطلبات والقائمة والإعدادات.',
    confirm: 'إزالة',
  },
  leave: {
    action: 'مغادرة الفريق',
    title: 'مغادرة الفريق؟',
    message: 'ستحتاج إلى دعوة جديدة للعودة. يبقى حسابك كزبون.',
    confirm: 'مغادرة',
  },
  received: {
    owner: 'يدعوك للانضمام كمالك',
    staff: 'يدعوك للانضمام إلى فريقه',
    accept: 'قبول',
    decline: 'رفض',
    alreadyMember: 'للقبول، غادر مطعمك أولًا أو اسحب طلبك.',
  },
};
