export interface Credit {
  name: string;
  /** Authors or copyright holders. Names are not translated. */
  authors: string;
  license: string;
}

export const CREDIT_GROUPS = [
  'models',
  'trainingData',
  'design',
  'software',
] as const;

export const CREDITS: Record<(typeof CREDIT_GROUPS)[number], Credit[]> = {
  models: [
    {
      name: 'NeXt-TDNN',
      authors:
        'Hyun-Jun Heo, Ui-Hyeop Shin, Ran Lee, YoungJu Cheon, Hyung-Min Park',
      license: 'Apache 2.0',
    },
    {
      name: 'YAMNet',
      authors: 'Manoj Plakal, Dan Ellis, Google',
      license: 'Apache 2.0',
    },
  ],
  trainingData: [
    {
      name: 'LibriSpeech',
      authors:
        'Vassil Panayotov, Guoguo Chen, Daniel Povey, Sanjeev Khudanpur, LibriVox',
      license: 'CC BY 4.0',
    },
    {
      name: 'speechocean762',
      authors:
        'Junbo Zhang, Zhiwen Zhang, Yongqing Wang, Zhiyong Yan, Qiong Song, Yukai Huang, Ke Li, Daniel Povey, Yujun Wang',
      license: 'CC BY 4.0',
    },
    {
      name: 'ESC-50',
      authors: 'Karol J. Piczak, Freesound contributors',
      license: 'CC0 and CC BY clips',
    },
    {
      name: 'UrbanSound8K',
      authors:
        'Justin Salamon, Christopher Jacoby, Juan Pablo Bello, Freesound contributors',
      license: 'CC0 and CC BY clips',
    },
    {
      name: 'Donate-a-cry',
      authors: 'Donate-a-cry contributors',
      license: 'ODbL 1.0, DbCL 1.0',
    },
    {
      name: 'Speech Commands',
      authors: 'Pete Warden, Google',
      license: 'CC BY 4.0',
    },
    {
      name: 'Blanket sounds',
      authors:
        'Rafael Mardojai CM, Porrumentzio, SDLx, alex36917, felix.blume, kvgarlic, Falcet, ezwa',
      license: 'CC BY, CC0, public domain',
    },
    {
      name: 'OpenAIR',
      authors:
        'AudioLab, University of York; Alex Duffell, Aishwarya Sridhar, Zhong Li',
      license: 'CC BY 4.0, public domain',
    },
    {
      name: 'librosa examples',
      authors: 'Kevin MacLeod, Mihai Sorohan, US Army Strings',
      license: 'CC BY 4.0, public domain',
    },
    {
      name: 'BigSoundBank',
      authors: 'BigSoundBank, collected by Arm',
      license: 'Royalty-free',
    },
    {
      name: 'Other recordings',
      authors:
        'guitarguy1985, pac007, cloe.king, DarkDelight, transitking, MoonlightShadow, sethlind, Koyber',
      license: 'CC0',
    },
  ],
  design: [
    {
      name: 'Atkinson Hyperlegible Next',
      authors: '© 2020–2024 The Atkinson Hyperlegible Next Project Authors',
      license: 'SIL Open Font License 1.1',
    },
    {
      name: 'Lucide',
      authors: '© Lucide Icons and Contributors, Cole Bemis',
      license: 'ISC, MIT',
    },
  ],
  software: [
    {
      name: 'React, React Native',
      authors: '© Meta Platforms, Inc. and affiliates',
      license: 'MIT',
    },
    {
      name: 'Oboe',
      authors: '© The Android Open Source Project',
      license: 'Apache 2.0',
    },
    { name: 'LiteRT', authors: '© Google', license: 'Apache 2.0' },
    {
      name: 'Fast TFLite, Nitro Modules',
      authors: '© Marc Rousavy',
      license: 'MIT',
    },
    { name: 'Nitro SQLite', authors: '© Margelo', license: 'MIT' },
    { name: 'Notifee', authors: '© Invertase Limited', license: 'Apache 2.0' },
    {
      name: 'React Navigation',
      authors: '© React Navigation Contributors',
      license: 'MIT',
    },
    {
      name: 'Reanimated, Screens, Gesture Handler',
      authors: '© Software Mansion',
      license: 'MIT',
    },
    { name: 'Redux Toolkit', authors: '© Mark Erikson', license: 'MIT' },
    { name: 'NativeWind', authors: '© Mark Lawlor', license: 'MIT' },
    { name: 'FlashList', authors: '© Shopify Inc.', license: 'MIT' },
    {
      name: 'React Native Keychain',
      authors: '© Joel Arvidsson',
      license: 'MIT',
    },
    {
      name: 'React Native Permissions',
      authors: '© Mathieu Acthernoene',
      license: 'MIT',
    },
    { name: 'React Native SVG', authors: '© Horcrux', license: 'MIT' },
    { name: 'i18next', authors: '© i18next', license: 'MIT' },
    { name: 'Zod', authors: '© Colin McDonnell', license: 'MIT' },
    { name: 'fft.js', authors: '© Fedor Indutny', license: 'MIT' },
  ],
};
