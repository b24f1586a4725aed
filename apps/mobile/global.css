@tailwind base;
@tailwind components;
@tailwind utilities;

/* In a browser the navigator collapses a covered screen, whose list would then lose its place. */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
