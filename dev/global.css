@tailwind base;
@tailwind components;
@tailwind utilities;

html {
  color-scheme: dark;
  background: theme('colors.sky.top');
}

/* Phones overlay their scroll indicators, so a scrollbar must not take layout width here. */
* {
  scrollbar-width: none;
}
