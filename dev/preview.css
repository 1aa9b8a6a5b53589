body {
  display: flex;
  height: 100dvh;
  overflow: hidden;
  background: var(--color-background);
  color: var(--color-textPrimary);
  font: 14px/20px PlusJakartaSans-Medium;
}

#phone {
  position: relative;
  display: flex;
  flex: 1;
  overflow: clip;
}

/* A phone draws no focus ring around a text input. */
#phone :is(input, textarea) {
  outline: none;
}

#panel {
  display: none;
}

#panel :is(button, select),
#share-sheet button,
input[type='time'] {
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--color-border);
  border-radius: 22px;
  background: var(--color-surface);
}

#share-sheet {
  margin: auto;
  padding: 24px;
  border-radius: 20px;
  background: var(--color-background);
}

#share-sheet pre {
  margin-bottom: 16px;
  font: inherit;
  white-space: pre-wrap;
}

@media (min-width: 820px) {
  body {
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: var(--color-border);
  }

  #phone {
    flex: 0 0 390px;
    height: min(844px, 100dvh);
    border-radius: 32px;
    box-shadow: 0 12px 40px #0003;
  }

  #panel {
    display: grid;
    gap: 10px;
    width: 350px;
    max-height: 100dvh;
    overflow-y: auto;
  }

  #panel h2 {
    font: 19px/24px Fraunces-Bold;
  }

  #panel label {
    display: flex;
    align-items: center;
    justify-content: space-between;
  }
}
