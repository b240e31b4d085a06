.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--control-border);
  border-radius: 8px;
  background: var(--card);
  color: var(--navy);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;

  &:hover {
    filter: brightness(0.95);
  }

  &:active {
    opacity: 0.8;
  }

  &.primary,
  &[aria-pressed='true'],
  &[aria-current='true'] {
    border-color: var(--navy);
    background: var(--navy);
    color: var(--on-navy);
  }

  &.destructive {
    border-color: var(--danger);
    background: var(--danger);
    color: var(--on-navy);
  }

  &.quiet {
    border-color: transparent;
  }
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.segmented {
  display: inline-flex;
  border-radius: 8px;
  background: var(--inset);
  .button:is([aria-pressed='false'], [aria-current='false']) {
    border-color: transparent;
    background: var(--inset);
    color: var(--secondary);
  }
}

input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--control-border);
  border-radius: 8px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-size: 16px;

  &[aria-invalid] {
    --focus: var(--danger);
    border-color: var(--danger);
  }

  &:focus-visible {
    outline-offset: -1px;
  }
}

select {
  padding-right: 40px;
  background: var(--card) url('chevron.svg') no-repeat right 12px center / 20px;
  text-overflow: ellipsis;
  appearance: none;
}

textarea {
  resize: vertical;
}

::file-selector-button {
  margin-right: 12px;
  padding: 4px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--inset);
  color: inherit;
  font: inherit;
}

.field {
  display: grid;
  align-content: start;
  gap: 4px;
  label {
    font-weight: 600;
  }
  .error {
    color: var(--danger);
    font-weight: 600;
  }
}

.search {
  display: flex;
  flex: 0 1 440px;
  gap: 8px;

  input {
    text-overflow: ellipsis;
  }
}

.filters {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(200px, 30%), 1fr));
  gap: 12px;
}

.chosen {
  display: flex;
  min-width: 0;
  gap: 4px;
  button {
    flex: 1;
    justify-content: space-between;
    min-width: 0;
    padding: 0 12px;
    font-size: 16px;
    font-weight: 400;
  }

  span {
    overflow: hidden;
    text-overflow: ellipsis;
  }
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0 24px;
  border-bottom: 1px solid var(--border);

  a {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: 44px;
    color: var(--secondary);
    text-decoration: none;
  }

  a:hover {
    color: var(--navy);
  }

  [aria-current='true'] {
    box-shadow: inset 0 -3px var(--navy);
    color: var(--navy);
    font-weight: 600;
  }
}
