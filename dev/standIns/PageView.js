import { PAPER_SIZE } from '../../src/printing';

/** An iframe that runs no script, scaled from A4 to `width`. */
function PageViewStandIn({ html, width }) {
  const style = {
    ...PAPER_SIZE,
    flex: 'none',
    border: 0,
    transform: `scale(${width / PAPER_SIZE.width})`,
    transformOrigin: 'top left',
  };
  return (
    <iframe
      title="미리 보는 쪽"
      sandbox="allow-same-origin"
      tabIndex={-1}
      srcDoc={html}
      style={style}
    />
  );
}

export function createPageViewStandIn() {
  return PageViewStandIn;
}
