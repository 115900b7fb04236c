/* Overview */
.cm-list a {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 12px 8px;
  border-top: 1px solid var(--cm-border);
  &:hover {
    background: var(--cm-surface);
  }
}
.cm-marker {
  display: grid;
  place-items: center;
  min-width: 34px;
  height: 34px;
  padding-inline: 6px;
  border: 1px solid var(--cm-border);
  border-radius: 999px;
  color: var(--cm-text);
  font-weight: 600;
  &.done {
    border-color: transparent;
    background: var(--color-primary-500);
    color: var(--color-primary-950);
  }
}
.cm-figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(120px, 1fr));
  gap: 12px;
  & a {
    padding: 16px 20px;
    border-radius: var(--border-radius);
    background: var(--cm-surface);
  }
  & a:hover {
    background: var(--cm-success-tint);
  }
  & strong {
    display: block;
    font-size: 32px;
    line-height: 40px;
  }
}

/* Imports */
.cm-dropzone {
  position: relative;
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 28px;
  border: 2px dashed var(--cm-border);
  border-radius: var(--border-radius);
  text-align: center;
  &:hover,
  &:focus-within {
    border-color: var(--color-primary-500);
  }
  & .material-symbols-outlined {
    color: var(--cm-success);
    font-size: 36px;
  }
  & input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }
}
.cm-scroll {
  max-height: 480px;
  overflow: auto;
}
.cm-nowrap {
  white-space: nowrap;
}
.cm-table {
  width: 100%;
  text-align: left;
  & :is(th, td) {
    padding: 10px 12px;
  }
  & th {
    color: var(--cm-text);
    font-weight: 600;
  }
  & tbody tr {
    border-top: 1px solid var(--cm-border);
  }
  & thead {
    position: sticky;
    top: 0;
    background: var(--cm-surface);
  }
}

/* An issued password */
.cm-credentials {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: baseline;
  gap: 12px 24px;
  & dd {
    color: var(--cm-text);
    font:
      600 18px ui-monospace,
      monospace;
    overflow-wrap: anywhere;
    user-select: all;
  }
}

/* The weekly window editor */
.cm-week {
  width: 100%;
  max-width: 672px;
  border: 1px solid var(--cm-border);
  border-radius: var(--border-radius);
  & input {
    padding: 6px 10px;
    border: 1px solid var(--cm-border);
    border-radius: var(--border-radius);
    background: var(--cm-background);
    color: var(--cm-text);
  }
}
.cm-weekday {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 12px;
  padding: 6px 16px;
  & + & {
    border-top: 1px solid var(--cm-border);
  }
  & > strong {
    width: 90px;
  }
}
.cm-windows {
  display: grid;
  flex: 1;
  gap: 6px;
}
