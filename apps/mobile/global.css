@tailwind base;
@tailwind components;
@tailwind utilities;

/* In a browser the navigator collapses a covered screen, whose list would then lose its place. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* The browser's splash screen, while the script comes over a slow connection. */
#root:empty {
  @apply items-center justify-center bg-night text-gold-500;
}

#root:empty::after {
  content: "Opening Futsal…";
  font: 600 15px system-ui;
}

/* Tailwind's reset turns an empty box, and so its caret, a grey with too little contrast. */
input:placeholder-shown,
textarea:placeholder-shown {
  @apply text-muted;
}
