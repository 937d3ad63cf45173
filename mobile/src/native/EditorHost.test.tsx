import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { WebView } from 'react-native-webview';
import type { EditorHostHandle } from '../device/editorHost';
import { EditorHost } from './EditorHost';

const mockPostMessage = jest.fn();
jest.mock('react-native-webview', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  return {
    WebView: class extends Component {
      postMessage = mockPostMessage;
      override render = () => null;
    },
  };
});

function renderHost() {
  const props = {
    ref: createRef<EditorHostHandle>(),
    html: '<html></html>',
    onEvent: jest.fn(),
    onCrash: jest.fn(),
  };
  render(<EditorHost {...props} />);
  return { ...props, webView: screen.UNSAFE_getByType(WebView) };
}

test('loads the given document in a scrolling WebView', () => {
  const { webView, html } = renderHost();
  expect(webView.props).toMatchObject({ source: { html }, scrollEnabled: true });
});

test('wraps a request in the envelope that the document reads', () => {
  const { ref } = renderHost();
  ref.current?.sendRequest({ type: 'blur' });
  expect(mockPostMessage).toHaveBeenLastCalledWith(
    '{"type":"DAYBINDER","name":"request","data":{"type":"blur"}}',
  );
});

test('unwraps an event from the document', () => {
  const { webView, onEvent } = renderHost();
  fireEvent(webView, 'message', {
    nativeEvent: { data: '{"type":"DAYBINDER","data":{"type":"ready"}}' },
  });
  expect(onEvent).toHaveBeenCalledWith({ type: 'ready' });
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'reports %s as a crash',
  (eventName) => {
    const { webView, onCrash } = renderHost();
    fireEvent(webView, eventName);
    expect(onCrash).toHaveBeenCalled();
  },
);
