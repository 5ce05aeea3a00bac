@tailwind base;
@tailwind components;
@tailwind utilities;

:focus-visible {
  outline: 2px solid rgb(var(--primary));
  outline-offset: 1px;
}

[aria-modal]:focus-visible,
[role='tabpanel']:focus-visible {
  outline: none;
}

div {
  scrollbar-color: rgb(var(--input) / 0.5) transparent;
  scrollbar-width: thin;
}
