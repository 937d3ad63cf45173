// Highlights the matches of a search until the user starts editing. The page itself is not changed.
import type { Editor } from '@tiptap/core';
import type { Node } from '@tiptap/pm/model';
import { Plugin, PluginKey } from '@tiptap/pm/state';
import { Decoration, DecorationSet } from '@tiptap/pm/view';
import { findMatchRanges } from '../src/features/search/matchRanges';
import { parseTerms } from '../src/features/search/normalizeText';
import { bodyElement, titleElement } from './elements';

const MATCH_CLASS = 'search-match';

function buildDecorations(body: Node, terms: string[]): DecorationSet {
  const decorations: Decoration[] = [];
  body.descendants((node, position) => {
    if (!node.isTextblock) return true;
    // A hard break becomes one character, so that text offsets equal document positions.
    const text = node.textBetween(0, node.content.size, null, '\n');
    const textStart = position + 1;
    for (const { start, end } of findMatchRanges(text, terms)) {
      decorations.push(
        Decoration.inline(textStart + start, textStart + end, { class: MATCH_CLASS }),
      );
    }
    return false;
  });
  return DecorationSet.create(body, decorations);
}

function highlightBody(editor: Editor, terms: string[]): void {
  const key = new PluginKey<DecorationSet>('searchMatches');
  const plugin = new Plugin<DecorationSet>({
    key,
    state: {
      init: (_, { doc }) => buildDecorations(doc, terms),
      apply: ({ docChanged, selectionSet }, decorations) =>
        docChanged || selectionSet ? DecorationSet.empty : decorations,
    },
    props: { decorations: (state) => key.getState(state) },
  });
  editor.registerPlugin(plugin);
}

/** A textarea cannot style part of its text, so a transparent copy behind it shows the matches. */
function highlightTitle(terms: string[]): void {
  const title = titleElement.value;
  const backdrop = document.createElement('div');
  backdrop.id = 'title-matches';
  backdrop.ariaHidden = 'true';
  let offset = 0;
  for (const { start, end } of findMatchRanges(title, terms)) {
    const match = document.createElement('span');
    match.className = MATCH_CLASS;
    match.textContent = title.slice(start, end);
    backdrop.append(title.slice(offset, start), match);
    offset = end;
  }
  backdrop.append(title.slice(offset));
  titleElement.before(backdrop);
  document.addEventListener('focusin', () => backdrop.remove(), { once: true });
}

export function showSearchMatches(editor: Editor, query: string): void {
  const terms = parseTerms(query);
  highlightTitle(terms);
  highlightBody(editor, terms);
  // Loading the fonts moves the lines.
  void document.fonts.ready.then(() =>
    bodyElement.querySelector(`.${MATCH_CLASS}`)?.scrollIntoView({ block: 'center' }),
  );
}
