/** Renders the mascot as the launcher icons and splash images of both native projects. */
const path = require('node:path');
const sharp = require('sharp');
const { mascot } = require('./drawings/brand');

const ANDROID_RESOURCES = path.join(__dirname, '../android/app/src/main/res');
const IOS_ASSETS = path.join(__dirname, '../ios/Harukong/Images.xcassets');
const ANDROID_DENSITIES = {
  mdpi: 1,
  hdpi: 1.5,
  xhdpi: 2,
  xxhdpi: 3,
  xxxhdpi: 4,
};
const IOS_SCALES = [2, 3];

const SPLASH_SIZE_DP = 160;
const LEGACY_ICON_SIZE_DP = 48;
const ADAPTIVE_ICON_SIZE_DP = 108;
const IOS_ICON_SIZE_PX = 1024;
const ICON_MASCOT_SCALE = 0.76;
/** Keeps the mascot inside the 66 dp circle that every launcher mask shows. */
const ADAPTIVE_MASCOT_SCALE = 0.52;

function createBackgroundSvg(size, cornerRadius) {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <linearGradient id="gradient" x2="1" y2="1">
      <stop stop-color="#6462AC"/><stop offset="1" stop-color="#0272AD"/>
    </linearGradient>
    ${cornerRadius === null ? '' : `<rect width="${size}" height="${size}" rx="${cornerRadius}" fill="url(#gradient)"/>`}
  </svg>`;
}

/** Without `cornerRadius` the background is transparent. */
async function renderImage({ size, mascotScale = 1, cornerRadius = null }) {
  const mascotImage = await sharp(Buffer.from(mascot), { density: 1200 })
    .resize(Math.round(size * mascotScale))
    .toBuffer();
  const image = await sharp(
    Buffer.from(createBackgroundSvg(size, cornerRadius)),
  )
    .composite([{ input: mascotImage }])
    .toBuffer();
  return sharp(image);
}

async function writeAndroidImages([density, scale]) {
  const imagesByPath = {
    [`mipmap-${density}/ic_launcher.webp`]: {
      size: LEGACY_ICON_SIZE_DP * scale,
      mascotScale: ICON_MASCOT_SCALE,
      cornerRadius: 10 * scale,
    },
    [`mipmap-${density}/ic_launcher_foreground.webp`]: {
      size: ADAPTIVE_ICON_SIZE_DP * scale,
      mascotScale: ADAPTIVE_MASCOT_SCALE,
    },
    [`drawable-${density}/splashscreen_logo.webp`]: {
      size: SPLASH_SIZE_DP * scale,
    },
  };
  for (const [relativePath, options] of Object.entries(imagesByPath)) {
    const image = await renderImage(options);
    await image
      .webp({ lossless: true })
      .toFile(path.join(ANDROID_RESOURCES, relativePath));
  }
}

async function writeIosIcon() {
  const image = await renderImage({
    size: IOS_ICON_SIZE_PX,
    mascotScale: ICON_MASCOT_SCALE,
    cornerRadius: 0,
  });
  // The App Store refuses an icon with an alpha channel.
  await image
    .removeAlpha()
    .toFile(
      path.join(IOS_ASSETS, 'AppIcon.appiconset/App-Icon-1024x1024@1x.png'),
    );
}

async function writeIosSplashImage(scale) {
  const image = await renderImage({ size: SPLASH_SIZE_DP * scale });
  await image.toFile(
    path.join(IOS_ASSETS, `SplashScreenLogo.imageset/logo@${scale}x.png`),
  );
}

Promise.all([
  ...Object.entries(ANDROID_DENSITIES).map(writeAndroidImages),
  ...IOS_SCALES.map(writeIosSplashImage),
  writeIosIcon(),
]);
