import { colors, shadows } from '@karaoke/client/tokens';
import { Box, GlobalStyles } from '@mui/material';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';

const WIDTH = '80mm';
/** Fed after the last line, so that the cutter misses it. */
const TAIL_PX = 24;

const paper = {
  width: WIDTH,
  mx: 'auto',
  // The head of an 80 mm printer covers the middle 72 mm.
  px: '4mm',
  py: '2mm',
  fontSize: 12,
  lineHeight: 1.45,
  whiteSpace: 'pre-line',
  overflowWrap: 'anywhere',
  color: colors.qrInk,
  bgcolor: colors.card,
  '& dt': { pl: '1em', textIndent: '-1em' },
  '@media screen': { boxShadow: shadows.card },
};

/** On paper, only this element is left of the page. */
const printAlone = {
  'body :not(:has(#receipt), #receipt, #receipt *)': { display: 'none !important' },
  'body :has(#receipt)': { display: 'contents !important' },
};

/** A strip of till roll: one page, 80 mm wide and as long as what is on it. */
export function ReceiptPaper({ label, children }: { label: string; children: ReactNode }): ReactNode {
  const strip = useRef<HTMLElement>(null);
  const [lengthPx, setLengthPx] = useState(0);
  // `size: 80mm auto` is not valid CSS, so the page's length has to be measured.
  useLayoutEffect(() => {
    const observer = new ResizeObserver(([entry]) => setLengthPx(entry?.target.scrollHeight ?? 0));
    if (strip.current) observer.observe(strip.current);
    return () => observer.disconnect();
  }, []);
  return (
    <Box component="article" id="receipt" ref={strip} aria-label={label} sx={paper}>
      <GlobalStyles
        styles={{
          '@page': { size: `${WIDTH} ${lengthPx + TAIL_PX}px`, margin: 0 },
          '@media print': printAlone,
        }}
      />
      {children}
    </Box>
  );
}
