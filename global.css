@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';

@theme {
  /* React Native needs one font family per weight. App.tsx loads them under these names. */
  --font-normal: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';

  --text-xs: 12px;
  --text-sm: 14px;
  --text-base: 16px;
  --text-lg: 18px;
  --text-xl: 20px;
  --text-2xl: 24px;
  --text-3xl: 28px;
  --text-5xl: 44px;

  --radius: 8px;
  --breakpoint-xs: 360px;
}

/* Tokens without the --color prefix override HeroUI's theme. A tint is a background for its hue. */
@layer theme {
  :root {
    @variant light {
      --background: #f2f5f5;
      --foreground: #101c1e;
      --surface: #ffffff;
      --surface-secondary: #edf2f2;
      --surface-tertiary: #e2e9e9;
      --overlay: #ffffff;
      --backdrop: #06141673;
      --muted: #53656a;
      --default: #e4ebeb;
      --default-foreground: #101c1e;
      --accent: #0b6e6e;
      --accent-foreground: #ffffff;
      --field-background: #ffffff;
      --field-foreground: #101c1e;
      --success: #17703c;
      --warning: #8a5200;
      --danger: #b9262f;
      --danger-foreground: #ffffff;
      --border: #dbe3e3;
      --separator: #e4ebeb;
      --segment: #ffffff;
      --surface-shadow: 0 1px 2px 0 #0a2a2e0f;
      --overlay-shadow: 0 8px 28px 0 #0a2a2e33;

      --color-control-border: #7f9094;
      --color-on-scale: #ffffff;
      --color-accent-tint: #e4efef;
      --color-warning-tint: #fdf0d7;
      --color-danger-tint: #f7e7e8;
      --color-hero-start: #0a4f55;
      --color-hero-end: #0f7370;
      --color-on-hero: #ffffff;
      --color-on-hero-muted: #d7f2ef;

      --color-scale-nrs11: #bb2d45;
      --color-scale-nrs11-tint: #f8e8eb;
      --color-scale-pain4: #b0440f;
      --color-scale-pain4-tint: #f6eae5;
      --color-scale-energy: #8a6100;
      --color-scale-energy-tint: #fcf3d2;
      --color-scale-sleep: #4a4fc4;
      --color-scale-sleep-tint: #ebecf9;
      --color-scale-units: #7f5539;
      --color-scale-units-tint: #f1ece9;
      --color-scale-bp: #a82f83;
      --color-scale-bp-tint: #f5e8f1;
      --color-scale-bristol: #566d17;
      --color-scale-bristol-tint: #ecefe5;
      --color-scale-swl: #14744b;
      --color-scale-swl-tint: #e5f0eb;
      --color-scale-zung-dep: #1d64ae;
      --color-scale-zung-dep-tint: #e6eef6;
      --color-scale-zung-anx: #7b3fbb;
      --color-scale-zung-anx-tint: #f0eaf8;
    }

    @variant dark {
      --background: #070b0c;
      --foreground: #f1f6f6;
      --surface: #151c1e;
      --surface-secondary: #20292b;
      --surface-tertiary: #2b3638;
      --overlay: #1d2628;
      --backdrop: #000000a6;
      --muted: #9dafb2;
      --default: #283335;
      --default-foreground: #f1f6f6;
      --accent: #4fd1c5;
      --accent-foreground: #04201f;
      --field-background: #151c1e;
      --field-foreground: #f1f6f6;
      --success: #6bd695;
      --warning: #f3bd5e;
      --danger: #ff8f8f;
      --danger-foreground: #2b0708;
      --border: #2b3638;
      --separator: #242e30;
      --segment: #3a484b;
      --surface-shadow: 0 1px 2px 0 #00000066;
      --overlay-shadow: 0 8px 28px 0 #00000099;

      --color-control-border: #6b7d80;
      --color-on-scale: #0b1011;
      --color-accent-tint: #1e3737;
      --color-warning-tint: #363428;
      --color-danger-tint: #382d2f;
      --color-hero-start: #0a3f45;
      --color-hero-end: #0d6461;
      --color-on-hero: #ffffff;
      --color-on-hero-muted: #d7f2ef;

      --color-scale-nrs11: #ff8c9c;
      --color-scale-nrs11-tint: #382d31;
      --color-scale-pain4: #ffa071;
      --color-scale-pain4-tint: #38302a;
      --color-scale-energy: #f2c94c;
      --color-scale-energy-tint: #363625;
      --color-scale-sleep: #a5abff;
      --color-scale-sleep-tint: #2b3140;
      --color-scale-units: #d9b08c;
      --color-scale-units-tint: #32322e;
      --color-scale-bp: #f595d6;
      --color-scale-bp-tint: #372e3a;
      --color-scale-bristol: #b7d269;
      --color-scale-bristol-tint: #2d3729;
      --color-scale-swl: #63d6a0;
      --color-scale-swl-tint: #213832;
      --color-scale-zung-dep: #7dbaf7;
      --color-scale-zung-dep-tint: #25343f;
      --color-scale-zung-anx: #c9a2f7;
      --color-scale-zung-anx-tint: #30303f;
    }
  }
}

/* HeroUI's toast layer uses this class, which neither Tailwind nor Uniwind defines. */
@utility pointer-events-box-none {
  pointer-events: box-none;
}
