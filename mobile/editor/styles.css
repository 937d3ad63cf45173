/*
 * EditorDocument.tsx sets the variables. 1rem is 16px at the default text size. The title and the
 * headings grow up to their --max*Scale, as in the app, but are never smaller than the body text.
 */
html {
  color-scheme: var(--scheme);
  font-size: calc(16px * var(--fontScale, 1));
  background: var(--surface);
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}

body {
  margin: 0;
  font:
    1.0625rem / 1.6875rem Inter,
    system-ui,
    sans-serif;
  color: var(--text);
  caret-color: var(--accent);
}

main {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  max-width: 720px;
  min-height: 100vh;
  margin: 0 auto;
  padding: 0 20px;
}

header {
  display: flex;
  align-items: center;
  margin: 0 -12px -4px 0;
}

header button {
  display: grid;
  flex: none;
  place-content: center;
  width: 44px;
  height: 44px;
  border: 0;
  color: var(--secondary);
  background: none;
}

header button:is(:disabled, :active) {
  opacity: 0.3;
}

header button::before {
  content: '';
  width: 7px;
  height: 7px;
  border: solid;
  border-width: 2px 2px 0 0;
  border-radius: 1px;
  transform: rotate(45deg);
}

#previous-page::before {
  transform: rotate(-135deg);
}

#caption {
  flex: 1;
  margin: 0;
  font-size: 0.8125rem;
  line-height: 1.125rem;
  color: var(--secondary);
  -webkit-user-select: none;
  user-select: none;
}

#title {
  flex: none;
  margin: 0 0 8px;
  padding: 0;
  overflow: hidden;
  border: 0;
  outline: 0;
  resize: none;
  color: inherit;
  background: none;
}

#title,
#title-matches,
.tiptap :is(h1, h2) {
  font-family: Newsreader, Georgia, serif;
  font-weight: 600;
}

#title,
#title-matches {
  font-size: clamp(1em, 2rem, 32px * var(--maxTitleScale, 1));
  line-height: calc(38 / 32);
}

#title-matches {
  height: 0;
  color: transparent;
  white-space: pre-wrap;
  overflow-wrap: break-word;
  unicode-bidi: plaintext;
}

/* The accent distinguishes a search match from text that the user highlighted. */
.search-match {
  border-radius: 3px;
  background: var(--tint);
  box-shadow: 0 0 0 1.5px var(--accent);
}

#body {
  display: flex;
  flex: 1;
  flex-direction: column;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

/* The body fills the viewport, so a tap under the last line starts typing. */
.tiptap {
  flex: 1;
  padding-bottom: 48px;
  outline: 0;
}

#title::placeholder,
.tiptap p.is-editor-empty:only-child::before {
  color: var(--secondary);
}

.tiptap p.is-editor-empty:only-child::before {
  content: attr(data-placeholder);
  float: left;
  height: 0;
  pointer-events: none;
}

.tiptap :is(p, h1, h2) {
  margin: 0;
  unicode-bidi: plaintext;
}

.tiptap > * + :is(p, ul) {
  margin-top: 6px;
}

.tiptap :is(h1, h2) {
  scroll-margin-top: 16px;
}

.tiptap h1 {
  font-size: clamp(1em, 1.375rem, 22px * var(--maxHeadingScale, 1));
  line-height: calc(28 / 22);
}

.tiptap h2 {
  font-size: clamp(1em, 1.1875rem, 19px * var(--maxSubheadingScale, 1));
  line-height: calc(24 / 19);
}

.tiptap > * + :is(h1, h2) {
  margin-top: 20px;
}

ul {
  margin: 0;
  padding-inline-start: 1.5rem;
  list-style: disc;
}

li::marker {
  color: var(--accent);
}

strong {
  font-weight: 600;
}

u {
  text-underline-offset: 0.15em;
}

mark {
  padding: 1px 2px;
  border-radius: 4px;
  color: var(--text);
  background: var(--highlight);
  -webkit-box-decoration-break: clone;
  box-decoration-break: clone;
}

ul[data-type='taskList'] {
  padding: 0;
  list-style: none;
}

ul[data-type='taskList'] > li {
  display: flex;
  padding: 3px 0;
}

/* The padding and its negative margin enlarge the touch target without moving the box. */
ul[data-type='taskList'] > li > label {
  position: relative;
  display: flex;
  flex: none;
  align-items: center;
  height: 1.6875rem;
  margin: -3px 0 -3px -14px;
  padding: 3px 10px 3px 14px;
}

ul[data-type='taskList'] > li > div {
  flex: 1;
  min-width: 0;
}

input[type='checkbox'] {
  display: grid;
  place-content: center;
  width: 1.25rem;
  height: 1.25rem;
  margin: 0;
  border: 1.5px solid var(--accent);
  border-radius: 6px;
  appearance: none;
}

/* The box covers its label, because a tap on a label would take the focus from the text. */
input[type='checkbox']::after {
  content: '';
  position: absolute;
  inset: 0;
}

input[type='checkbox']:checked {
  background: var(--accent);
}

input[type='checkbox']:checked::before {
  content: '';
  width: 0.28rem;
  height: 0.56rem;
  border: solid var(--onAccent);
  border-width: 0 2px 2px 0;
  transform: translateY(-1px) rotate(45deg);
}

li[data-checked='true'] > div > p {
  color: var(--secondary);
  text-decoration: line-through;
}
