<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>하루콩</title>
    <link rel="icon" href="/favicon.svg" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        background: #f5f7fa;
        overflow: hidden;
      }
      /* Korean wraps between words, as the app's text does on a phone. */
      * {
        word-break: keep-all;
      }
      #root {
        display: flex;
      }
      #preview-caption {
        position: fixed;
        top: 0;
        left: 50%;
        z-index: 1000;
        max-width: 90vw;
        padding: 0 10px;
        overflow: hidden;
        border-radius: 0 0 8px 8px;
        background: rgb(33 33 33 / 85%);
        color: #fff;
        font:
          11px/16px Pretendard-Regular,
          sans-serif;
        text-overflow: ellipsis;
        white-space: nowrap;
        transform: translateX(-50%);
        pointer-events: none;
      }
      /* Generated content, so that a search for the app's text never finds the caption. */
      #preview-caption::after {
        content: attr(data-text);
      }
      #preview-caption[data-text=''] {
        display: none;
      }
      #print-dialog {
        max-width: none;
        padding: 0 8px 8px;
        border: 0;
        border-radius: 12px;
        background: #e0e5ec;
        font:
          14px Pretendard-Regular,
          sans-serif;
      }
      #print-dialog form {
        display: flex;
        align-items: center;
        justify-content: space-between;
      }
      #print-dialog h2 {
        font: inherit;
      }
      #print-dialog button {
        min-width: 64px;
        min-height: 44px;
        border: 0;
        background: none;
        font: inherit;
      }
      #print-dialog iframe {
        display: block;
        width: 210mm;
        height: 297mm;
        border: 0;
        background: #fff;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <div id="preview-caption" data-text="" aria-hidden="true"></div>
    <dialog id="print-dialog" aria-label="인쇄 창">
      <form method="dialog">
        <h2></h2>
        <button aria-label="인쇄 창 닫기">닫기</button>
      </form>
      <iframe
        title="인쇄할 쪽"
        sandbox="allow-same-origin allow-modals"
      ></iframe>
    </dialog>
    <script src="/dev/preview.bundle?platform=web&dev=true&lazy=true"></script>
  </body>
</html>
