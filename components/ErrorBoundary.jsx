/** Catches a screen that fails to draw, and offers a fresh start from Monitors. */
import { Component } from 'react';
import DeadEnd from './common/DeadEnd';

export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  // React itself logs the error.
  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <DeadEnd
        topic="common.crash"
        icon="alert"
        onLeave={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
