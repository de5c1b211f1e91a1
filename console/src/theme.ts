import { colors, fontSizes, MIN_TOUCH_SIZE, radii, shadows } from '@karaoke/client/tokens';
import { createTheme } from '@mui/material';

const focusRing = { outline: `3px solid ${colors.info}`, outlineOffset: 2 };

const tinted = (severity: 'success' | 'error' | 'info' | 'warning', backgroundColor: string) => ({
  props: { severity, variant: 'standard' } as const,
  style: { backgroundColor, color: colors.text },
});

// `primary` is the orange that is dark enough for text; filled buttons take the bright one below.
export const theme = createTheme({
  palette: {
    primary: { main: colors.brandText },
    secondary: { main: colors.brand, dark: colors.brandPressed, contrastText: colors.onBrand },
    success: { main: colors.success },
    warning: { main: colors.brandText },
    error: { main: colors.error },
    info: { main: colors.info },
    text: { primary: colors.text, secondary: colors.textSecondary },
    background: { default: colors.page, paper: colors.card },
    divider: colors.line,
  },
  shape: { borderRadius: radii.input },
  typography: {
    fontFamily: 'Inter, "Hiragino Sans", "Noto Sans CJK JP", "Yu Gothic UI", Meiryo, sans-serif',
    fontWeightMedium: 600,
    fontWeightBold: 800,
    h1: { fontSize: fontSizes.heading, fontWeight: 800, lineHeight: 1.3 },
    h2: { fontSize: fontSizes.section, fontWeight: 600, lineHeight: 1.4 },
    h3: { fontSize: fontSizes.body, fontWeight: 600, lineHeight: 1.4 },
    h6: { fontSize: fontSizes.header, fontWeight: 600 },
    body1: { fontSize: fontSizes.section },
    body2: { fontSize: fontSizes.body },
    button: { fontSize: fontSizes.body, fontWeight: 600, textTransform: 'none' },
  },
  components: {
    MuiCssBaseline: {
      styleOverrides: { body: { fontVariantNumeric: 'tabular-nums', wordBreak: 'auto-phrase' } },
    },
    MuiButtonBase: {
      styleOverrides: { root: { touchAction: 'manipulation', '&.Mui-focusVisible': focusRing } },
    },
    MuiButton: {
      defaultProps: { disableElevation: true, disableFocusRipple: true },
      styleOverrides: {
        root: {
          minHeight: MIN_TOUCH_SIZE,
          minWidth: MIN_TOUCH_SIZE,
          borderRadius: radii.card,
          lineHeight: 1.3,
          variants: [
            { props: { size: 'large' }, style: { minHeight: 56, fontSize: fontSizes.header } },
            {
              props: { variant: 'contained', color: 'primary' },
              style: {
                '--variant-containedBg': colors.brand,
                '--variant-containedColor': colors.onBrand,
                '&:hover, &:active': { '--variant-containedBg': colors.brandPressed },
              },
            },
          ],
        },
      },
    },
    MuiIconButton: { styleOverrides: { root: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE } } },
    MuiPaper: {
      styleOverrides: { rounded: { borderRadius: radii.card }, elevation1: { boxShadow: shadows.card } },
    },
    MuiDialog: { styleOverrides: { paper: { borderRadius: radii.sheet } } },
    MuiChip: { styleOverrides: { root: { borderRadius: radii.pill, fontWeight: 600 } } },
    MuiOutlinedInput: { styleOverrides: { notchedOutline: { borderColor: colors.inputBorder } } },
    MuiAlert: {
      styleOverrides: {
        root: {
          alignItems: 'center',
          variants: [
            tinted('success', colors.successTint),
            tinted('error', colors.errorTint),
            tinted('info', colors.infoTint),
            tinted('warning', colors.tint),
          ],
        },
      },
    },
  },
});
