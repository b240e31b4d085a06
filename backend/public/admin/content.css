h1,
h2,
strong {
  font-weight: 600;
}

h1,
dialog h2 {
  font-size: 20px;
  line-height: 26px;
}

h2 {
  font-size: 16px;
  line-height: 22px;
}

a {
  color: var(--accent);
}

small {
  display: block;
  color: var(--secondary);
  font-size: 12px;
  font-weight: 400;
  line-height: 17px;
}

.secondary {
  color: var(--secondary);
}

.as-typed {
  white-space: pre-wrap;
}

.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.grow {
  flex: 1 1 160px;
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}

.card {
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--card);
  box-shadow: var(--shadow);
  overflow: clip;

  &.stack {
    padding: 16px;
  }

  &.narrow {
    max-width: 560px;
  }
}

.card-header,
.card-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 16px;
}

.card-row {
  border-top: 1px solid var(--border);
}

.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
  gap: 16px;

  .card {
    padding: 12px 16px;
    color: inherit;
    text-decoration: none;
  }

  a:hover {
    border-color: var(--navy);
  }

  strong {
    font-size: 24px;
    line-height: 30px;
    font-variant-numeric: tabular-nums;
  }
}

.facts {
  display: grid;
  grid-template-columns: max-content minmax(0, 1fr);
  gap: 12px 24px;
  dt {
    color: var(--secondary);
  }
}

.inline-facts {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 24px;
}

.checklist {
  padding: 0;
}

.secret {
  background: var(--inset);
  font-family: ui-monospace, monospace;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 32px 16px;
  color: var(--secondary);
  text-align: center;
  > .icon {
    width: 64px;
    height: 64px;
    padding: 16px;
    border-radius: 50%;
    background: var(--inset);
  }
}

dialog {
  width: min(500px, 100% - 32px);
  margin: auto;
  padding: 24px;
  border: 0;
  border-radius: 16px;
  box-shadow: var(--raised);
  color: inherit;
  text-align: start;
  white-space: normal;

  &::backdrop {
    background: var(--scrim);
  }

  .actions {
    justify-content: end;
  }
}
