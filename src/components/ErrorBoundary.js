import { Component } from 'react';
import RecoveryView from './child/RecoveryView';

/** After a render error, mounts its children afresh, which starts them on Today. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  clearError = () => this.setState({ hasError: false });

  render() {
    return this.state.hasError ? (
      <RecoveryView onRecover={this.clearError} />
    ) : (
      this.props.children
    );
  }
}
