import inter from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

document.fonts.add(new FontFace('Inter', `url(${inter})`, { weight: '100 900', display: 'swap' }));
