import { bilingual } from '@/utils/strings/bilingual';

export const diagnosticsStrings = bilingual(
  {
    title: 'Diagnostics',
    help: 'The sensors’ state and recent errors, for a fault report. No position or townland is included.',
    copy: 'Copy',
    copied: 'Copied. Paste it into your report.',
    notCopied: 'It could not be copied. Select the text below instead.',
  },
  {
    title: 'Diagnóisic',
    help: 'Staid na mbraiteoirí agus na hearráidí is déanaí, i mBéarla, chun fadhb a thuairisciú. Ní luaitear suíomh ná baile fearainn.',
    copy: 'Cóipeáil',
    copied: 'Cóipeáilte. Greamaigh i do thuairisc é.',
    notCopied: 'Níorbh fhéidir é a chóipeáil. Roghnaigh an téacs thíos ina ionad sin.',
  },
);
