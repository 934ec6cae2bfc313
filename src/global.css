@import 'tailwindcss';
@import 'uniwind';
@import './theme.css';

/* A phone needs one family for each weight, so the weight classes pick a family. */
@theme {
  --font-weight-*: initial;
  --font-normal: 'Inter_400Regular';
  --font-medium: 'Inter_500Medium';
  --font-semibold: 'Inter_600SemiBold';
  --font-bold: 'Inter_700Bold';
  --shadow-card: 0px 1px 3px #0000000f;
  --shadow-float: 0px 4px 14px #0000001a;
}
