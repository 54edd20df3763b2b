@font-face {
  font-family: Lato;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Lato-Regular.ttf');
}

@font-face {
  font-family: Lato;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Lato-Bold.ttf');
}

@font-face {
  font-family: Lato;
  font-weight: 900;
  font-display: swap;
  src: url('fonts/Lato-Black.ttf');
}

:root {
  --background: #f3f6fb;
  --surface: #ffffff;
  --border: #e3e9f2;
  --text: #12213a;
  --secondary-text: #55657e;
  --primary: #1b5fd1;
  --primary-tint: #e4edfc;
  --positive: #0b7568;
  --positive-tint: #ddf4ef;
  --changed: #8f5405;
  --changed-tint: #fdf0d8;
  --neutral-tint: #eef2f8;
  --card-shadow: 0 2px 10px #12213a0f;
  --sky: linear-gradient(#0d2148, #1f4a94 60%, #3566b4);
  --sky-text: #ffffff;
  --sky-secondary-text: #dce7fa;
  --sky-control: #ffffff24;
  --connected: #63d6c3;
  --disconnected: #f6c374;
  --space: #dfe9f8;
  --water: #bfd5f2;
  --land: #e9edf1;
  --land-border: #b3bfcf;
  --halo: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0a1426;
    --surface: #15233c;
    --border: #263754;
    --text: #edf2fa;
    --secondary-text: #9fb0c9;
    --primary: #7fb0ff;
    --primary-tint: #1b3258;
    --positive: #63d6c3;
    --positive-tint: #123b3e;
    --changed: #f6c374;
    --changed-tint: #3e3220;
    --neutral-tint: #1f304d;
    --card-shadow: none;
    --space: #101c33;
    --water: #122850;
    --land: #2a3e5e;
    --land-border: #465c80;
    --halo: #0a1426;
  }
}
