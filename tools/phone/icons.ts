/** Every picture that the native projects and the stores need. All are drawn from one mark. */
export interface IconFile {
  path: string;
  pixels: number;
  /** The shape of the green behind the mark. */
  ground: 'square' | 'rounded' | 'circle' | 'none';
  /** How much of the picture's width the mark takes. */
  markShare: number;
  /** No alpha channel at all: the App Store refuses an icon that has one. */
  opaque?: boolean;
}

const IOS_ASSETS = 'ios/SofaJury/Images.xcassets';
const ANDROID_RES = 'android/app/src/main/res';
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

function androidIcons([density, scale]: [string, number]): IconFile[] {
  const base = `${ANDROID_RES}/mipmap-${density}/ic_launcher`;
  const splash = `${ANDROID_RES}/drawable-${density}/launch_mark.png`;
  return [
    { path: `${base}.png`, pixels: 48 * scale, ground: 'rounded', markShare: 0.82 },
    { path: `${base}_round.png`, pixels: 48 * scale, ground: 'circle', markShare: 0.8 },
    // Android masks these two, and only a circle of about 60% of the width is sure to show.
    { path: `${base}_foreground.png`, pixels: 108 * scale, ground: 'none', markShare: 0.55 },
    { path: splash, pixels: 288 * scale, ground: 'none', markShare: 0.55 },
  ];
}

function iosLaunchMark(scale: number): IconFile {
  const path = `${IOS_ASSETS}/LaunchMark.imageset/mark@${scale}x.png`;
  return { path, pixels: 160 * scale, ground: 'none', markShare: 1 };
}

export const iconFiles: IconFile[] = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(androidIcons),
  ...[1, 2, 3].map(iosLaunchMark),
  // Xcode derives every iPhone and iPad size from this one.
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/icon.png`,
    pixels: 1024,
    opaque: true,
    ground: 'square',
    markShare: 0.82,
  },
  { path: 'assets/icons/play-store.png', pixels: 512, ground: 'square', markShare: 0.82 },
];
