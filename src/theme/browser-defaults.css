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
