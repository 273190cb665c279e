/** Apps that save documents to shared storage, with the folder names and packages that they use. */
const APPS: { label: string; folders?: string[]; packages?: string[] }[] = [
  {
    label: 'WhatsApp',
    folders: ['WhatsApp', 'WhatsApp Business', 'WhatsApp Documents', 'WhatsApp Business Documents'],
    packages: ['com.whatsapp'],
  },
  {
    label: 'Telegram',
    folders: ['Telegram', 'Telegram Documents', 'Telegram Files'],
    packages: ['org.telegram', 'org.thunderdog.challegram'],
  },
  { label: 'Bluetooth', folders: ['Bluetooth'], packages: ['com.android.bluetooth'] },
  { label: 'Signal', folders: ['Signal'], packages: ['org.thoughtcrime.securesms'] },
  { label: 'Viber', folders: ['Viber'], packages: ['com.viber'] },
  { label: 'Messenger', folders: ['Messenger'], packages: ['com.facebook.orca'] },
  { label: 'WeChat', folders: ['WeChat', 'WeiXin'], packages: ['com.tencent.mm'] },
  { label: 'LINE', folders: ['LINE'], packages: ['jp.naver.line'] },
  { label: 'KakaoTalk', folders: ['KakaoTalk', 'KakaoTalkDownload'], packages: ['com.kakao.talk'] },
  { label: 'Zalo', folders: ['Zalo'], packages: ['com.zing.zalo'] },
  { label: 'Gmail', packages: ['com.google.android.gm'] },
  { label: 'Quick Share', folders: ['Quick Share', 'Nearby Share'] },
  { label: 'SHAREit', folders: ['SHAREit'], packages: ['com.lenovo.anyshare'] },
  { label: 'Xender', folders: ['Xender'], packages: ['cn.xender'] },
  { label: 'CamScanner', folders: ['CamScanner'], packages: ['com.intsig.camscanner'] },
  { label: 'Adobe Scan', folders: ['Adobe Scan'], packages: ['com.adobe.scan'] },
  { label: 'Adobe Acrobat', folders: ['Adobe Acrobat'], packages: ['com.adobe.reader'] },
  { label: 'Office Lens', folders: ['Office Lens'], packages: ['com.microsoft.office.officelens'] },
];

const APP_BY_FOLDER = new Map(
  APPS.flatMap(({ label, folders = [] }) => folders.map((folder) => [folder.toLowerCase(), label] as const)),
);

const GENERIC_PACKAGE_PART = /^(android|apps?|mobile|messenger|client|free|lite|pro|beta)$/i;

export const appOfFolder = (name: string) => APP_BY_FOLDER.get(name.toLowerCase());

/** An app that is not in the table is named after its package: "com.microsoft.teams" is "Teams". */
export function appOfPackage(packageName: string): string {
  const known = APPS.find(({ packages }) =>
    packages?.some((each) => `${packageName}.`.startsWith(`${each}.`)),
  );
  if (known) return known.label;
  const word = packageName.split('.').findLast((part) => !GENERIC_PACKAGE_PART.test(part)) || packageName;
  return word.charAt(0).toUpperCase() + word.slice(1);
}
