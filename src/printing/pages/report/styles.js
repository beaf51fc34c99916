import { STANDARD_COLORS as COLORS } from '../../../theme';
import { css } from '../../html';

export const CARD_INSET = 15;

export const REPORT_CSS = css`
  main {
    display: flex;
    flex-direction: column;
    gap: 10px;
    font-size: 13px;
  }
  h2 {
    font-size: 15px;
  }
  small {
    font-size: 12px;
    color: ${COLORS.textSecondary};
  }
  .row {
    display: flex;
    align-items: center;
    gap: 8px;
  }
  .columns {
    display: flex;
    gap: 10px;
  }
  .columns > *,
  .fill {
    flex: 1;
    min-width: 0;
  }
  .card {
    display: flex;
    flex-direction: column;
    gap: 5px;
    padding: 10px ${CARD_INSET - 1}px;
    border: 1px solid ${COLORS.divider};
    border-radius: 16px;
  }
  .tile {
    padding: 10px 4px;
    border-radius: 16px;
    background: ${COLORS.page};
    text-align: center;
  }
  .tile b {
    display: block;
    font-size: 26px;
  }
  .columns > .headline {
    flex: 2.5;
    justify-content: center;
    gap: 14px;
    border-radius: 16px;
    background: linear-gradient(110deg, ${COLORS.gradient.join(',')});
    color: ${COLORS.onPrimary};
  }
  .headline > b {
    font-size: 38px;
    white-space: nowrap;
  }
  .name {
    width: 88px;
  }
  .value {
    width: 38px;
    text-align: right;
    white-space: nowrap;
  }
  .detail {
    width: 58px;
    text-align: right;
    white-space: nowrap;
  }
  .bar {
    flex: 1;
    height: 8px;
    border-radius: 4px;
    background: ${COLORS.control};
  }
  .bar > div {
    height: 100%;
    border-radius: inherit;
  }
  .dashes {
    width: 18px;
    border-top: 2px dashed ${COLORS.outline};
  }
  .mark {
    width: 11px;
    height: 11px;
    margin-left: 6px;
    border-radius: 50%;
    background: ${COLORS.violet};
  }
  .activities {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 6px 12px;
  }
  .cover {
    flex: none;
    padding: 3px;
    border-radius: 10px;
  }
  .notice {
    padding: 6px 14px;
    border-radius: 12px;
    background: ${COLORS.accentSoft};
    font-size: 12px;
  }
  .comment {
    flex: 1;
    border-color: ${COLORS.primarySoft};
    background: ${COLORS.primarySoft};
  }
`;
