export const paywall = {
  title: 'Subscription',
  heading: 'Room for every pattern',
  message: 'Stock, the shopping list, sync and export are always free.',
  subscribedHeading: 'You have {{tier}}',
  tiers: {
    free: 'Free',
    vip: 'VIP',
    svip: 'SVIP',
  },
  currentTier: 'Yours',
  limits: {
    activeProjects: {
      title: 'Room for more projects',
      message:
        'Free holds {{limit}} unfinished projects. Complete one, or upgrade for as many as you like.',
    },
    dailyRecognitions: {
      title: 'Read another chart today',
      message:
        'Free turns {{limit}} picture a day into a pattern. Come back tomorrow, or upgrade to carry on now.',
    },
    highlights: {
      title: 'Highlight more colours',
      message: 'Free highlights {{limit}} colours at a time. Upgrade to place more in one go.',
    },
    sharing: {
      title: 'Share your projects',
      message: 'Upgrade to send a project, with its pattern and colours, to another Pegwise user.',
    },
    ironGuide: {
      title: 'Iron evenly, every time',
      message: 'SVIP plans a route over your piece and times each zone.',
    },
    statsDays: {
      title: 'See your whole year',
      message: 'SVIP shows your stats beyond the last {{limit}} days.',
    },
  },
  features: {
    activeProjects: 'Unfinished projects',
    dailyRecognitions: 'Charts read a day',
    highlights: 'Highlighted colours',
    sharing: 'Project sharing',
    ironGuide: 'Iron guide',
    statsDays: 'Days of stats',
  },
  unlimited: 'Unlimited',
  included: 'Included',
  notIncluded: 'Not included',
  periodLabel: 'How often you pay',
  periods: {
    month: 'Monthly',
    year: 'Yearly',
    lifetime: 'Lifetime',
  },
  purchase: {
    month: 'Get {{tier}} · {{price}} a month',
    year: 'Get {{tier}} · {{price}} a year',
    lifetime: 'Get {{tier}} · {{price}} once',
  },
  renewalTerms:
    'Renews until you cancel in your app store. If it ends, everything you have made stays.',
  lifetimeTerms: 'One payment, with nothing to renew.',
  validUntil: 'Until {{date}}',
  endedOn: '{{tier}} ended on {{date}}',
  restore: 'Restore purchases',
  activated: '{{tier}} is now active',
  notices: {
    unavailable:
      'Purchases are not available yet. If you have been given a subscription, restore it here.',
    offline: 'You are offline. Connect to buy or restore a subscription.',
    offersFailed: 'The prices could not be loaded.',
    pending: 'Your purchase is waiting for approval. It starts by itself once it goes through.',
    cancelled: 'Purchase cancelled. You have not been charged.',
    purchaseFailed:
      'The purchase did not go through. Try again, or restore it if you were charged.',
    restoreFailed: 'Your purchases could not be restored. Try again.',
    nothingToRestore: 'This account has no subscription to restore.',
  },
};
