import { Component } from 'react';

import { reportError } from '../lib/crashReporting';
import { ErrorState } from './states';

/** Reports a rendering error, and offers to render again. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(error) {
    reportError(error);
  }

  render() {
    const { error } = this.state;
    return error ? <ErrorState error={error} onRetry={() => this.setState({ error: null })} /> : this.props.children;
  }
}
