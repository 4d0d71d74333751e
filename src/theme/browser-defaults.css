:root {
  color-scheme: light;
  -webkit-font-smoothing: antialiased;
}

.dark:root {
  color-scheme: dark;
}

* {
  scrollbar-color: rgb(var(--color-outline) / 0.5) transparent;
  scrollbar-width: thin;
}

:focus-visible {
  outline: 2px solid rgb(var(--color-accent));
  outline-offset: -2px;
}

input {
  text-overflow: ellipsis;
}

/* The container of a field draws its focus ring. */
input:focus-visible,
textarea:focus-visible {
  outline: none;
}

[dir='ltr'] {
  --start-side: left;
  --end-side: right;
}

[dir='rtl'] {
  --start-side: right;
  --end-side: left;
}

/* As on phones, a text's content decides its reading order, and the layout its margins and alignment. */
[dir='auto']:not(.explicit-direction) {
  direction: inherit;
  unicode-bidi: plaintext;
}

.explicit-direction {
  unicode-bidi: isolate;
}

.text-left:not(.text-center, .text-right) {
  text-align: var(--start-side);
}

.text-left.text-right {
  text-align: var(--end-side);
}

/* Tailwind's reset overrides `placeholderTextColor` with a grey of too little contrast. Its prefixed
   variant is minified to `:placeholder-shown`. */
:root input:placeholder-shown,
:root textarea:placeholder-shown,
:root input::placeholder,
:root textarea::placeholder {
  color: rgb(var(--color-foreground-muted));
}
