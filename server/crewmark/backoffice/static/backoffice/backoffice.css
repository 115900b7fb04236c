/* Crewmark's own pages. Unfold's stylesheet holds only the utility classes that Unfold uses. */
:root {
  --cm-text: var(--color-base-900);
  --cm-muted: var(--color-base-500);
  --cm-background: #fff;
  --cm-surface: var(--color-base-100);
  --cm-border: var(--color-base-200);
  --cm-success: #1b6e2d;
  --cm-success-tint: #d9f2dc;
  --cm-warning: #855400;
  --cm-warning-tint: #ffedc7;
  --cm-danger: #b3241a;
  --cm-danger-tint: #ffe0dc;
  --cm-info: #2152bd;
  --cm-info-tint: #dde8ff;
}

:root.dark {
  color-scheme: dark;
  --cm-text: #fff;
  --cm-muted: var(--color-base-400);
  --cm-background: var(--color-base-900);
  --cm-surface: var(--color-base-800);
  --cm-border: #2c312d;
  --cm-success: #62c268;
  --cm-success-tint: #1c2f1f;
  --cm-warning: #f5b544;
  --cm-warning-tint: #33290f;
  --cm-danger: #ff7a70;
  --cm-danger-tint: #381d1b;
  --cm-info: #8fb4ff;
  --cm-info-tint: #1d2638;
}

/* Layout */
.cm-stack {
  display: flex;
  flex-direction: column;
  gap: 20px;
}
.cm-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.cm-spread {
  justify-content: space-between;
}
.cm-grow {
  flex: 1;
}
.cm-narrow {
  max-width: 640px;
}
.cm-fields > :last-child {
  margin-bottom: 0;
}
.cm-card {
  padding: 24px;
  border: 1px solid var(--cm-border);
  border-radius: var(--border-radius);
}
.cm-empty {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding-block: 72px;
  background: var(--cm-background);
  border-top-left-radius: 0;
  border-top-right-radius: 0;
}

/* Text */
.cm-title,
.cm-card h2,
.cm-stack strong,
.cm-week strong {
  color: var(--cm-text);
  font-weight: 600;
}
.cm-title {
  font-size: 24px;
  line-height: 32px;
}
.cm-card h2 {
  font-size: 17px;
  line-height: 26px;
}
.cm-hint {
  color: var(--cm-muted);
}

/* Buttons. The main action is the brand's green with dark text, on Unfold's pages too. */
.cm-button {
  padding: 9px 18px;
  border: 1px solid var(--cm-border);
  border-radius: var(--border-radius);
  color: var(--cm-text);
  font-weight: 500;
  text-align: center;
  white-space: nowrap;
  cursor: pointer;
  &:hover {
    opacity: 0.8;
  }
  &.danger {
    border-color: transparent;
    background: #b3241a;
    color: #fff;
  }
}
.cm-button.primary,
:is(a, button).bg-primary-600 {
  border-color: transparent;
  background: var(--color-primary-500);
  &,
  & * {
    color: var(--color-primary-950);
  }
}
.cm-link {
  padding-block: 8px;
  color: var(--cm-success);
  font-weight: 500;
  cursor: pointer;
  &:hover {
    text-decoration: underline;
  }
}

/* Status */
.cm-banner,
.cm-chip {
  background: var(--cm-surface);
  color: var(--cm-text);
  & strong {
    color: inherit;
  }
  &.new {
    background: var(--cm-success-tint);
    color: var(--cm-success);
  }
  &.updated {
    background: var(--cm-info-tint);
    color: var(--cm-info);
  }
  &.warning {
    background: var(--cm-warning-tint);
    color: var(--cm-warning);
  }
  &.danger {
    background: var(--cm-danger-tint);
    color: var(--cm-danger);
  }
}
.cm-banner {
  padding: 12px 16px;
  border-radius: var(--border-radius);
}
.cm-chip {
  padding: 3px 10px;
  border-radius: 999px;
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}
