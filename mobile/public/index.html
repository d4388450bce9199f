<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Genba</title>
    <link rel="icon" href="/app/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #ececf1;
      }
      #root {
        display: flex;
      }
      /* What services/device/elements.web.tsx draws. `:where` lets any other style win. */
      :where(.box) {
        display: flex;
        flex: 0 0 auto;
        flex-direction: column;
        align-content: flex-start;
        align-items: stretch;
        position: relative;
        z-index: 0;
        box-sizing: border-box;
        min-width: 0;
        min-height: 0;
        border: 0 solid;
      }
      :where(.press) {
        margin: 0;
        padding: 0;
        background: none;
        text-align: start;
        cursor: pointer;
        touch-action: manipulation;
      }
      .press:active,
      .press:disabled {
        opacity: 0.55;
      }
      :where(.words) {
        position: relative;
        box-sizing: border-box;
        font:
          14px -apple-system,
          BlinkMacSystemFont,
          'Segoe UI',
          Roboto,
          Helvetica,
          Arial,
          sans-serif;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.line, .lines) {
        max-width: 100%;
        overflow: hidden;
        text-overflow: ellipsis;
      }
      :where(.line) {
        white-space: nowrap;
      }
      :where(.lines) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
      }
      /* What services/device/LongList.web.tsx draws. */
      .list {
        display: block;
        flex: 1;
        overflow: hidden auto;
        will-change: scroll-position;
      }
      .spacer {
        overflow-anchor: none;
      }
      /* A `Scene`. */
      .scene {
        position: absolute;
        inset: 0;
        contain: strict;
      }
      .scene[aria-hidden='true'] {
        z-index: -1;
        content-visibility: hidden;
      }
      @supports not (content-visibility: hidden) {
        .scene[aria-hidden='true'] {
          visibility: hidden;
        }
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #101018;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
