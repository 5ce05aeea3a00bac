@tailwind base;
@tailwind components;
@tailwind utilities;

/* Drawn inside the control, so that a scroll view never clips it. */
:focus-visible {
  outline: 2px solid rgb(var(--foreground));
  outline-offset: -2px;
}

input:focus-visible {
  outline-color: rgb(var(--primary));
}

[role='slider']:focus-visible,
[role='switch']:focus-visible {
  outline-offset: 2px;
}

[aria-modal]:focus-visible,
[role='tabpanel']:focus-visible {
  outline: none;
}

div {
  scrollbar-color: rgb(var(--input) / 0.5) transparent;
  scrollbar-width: thin;
}

/* Tailwind's reset, once prefixed, sets a low-contrast grey through both selectors. */
input:placeholder-shown,
input::placeholder {
  color: rgb(var(--muted-foreground));
}
