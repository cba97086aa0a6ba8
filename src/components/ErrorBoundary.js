import { Component } from 'react';
import { Button } from './Button.js';
import { HeroLayout } from './HeroLayout.js';

/**
 * Catches a rendering error and offers to remount `children`. It leaves
 * storage alone, so the sync queue survives. Needs a SafeAreaProvider above it.
 */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRestart = () => {
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <HeroLayout
        title="Something went wrong"
        message="Everything you saved is still on this phone. Restart to carry on."
      >
        <Button label="Restart Brimful" onPress={this.handleRestart} />
      </HeroLayout>
    );
  }
}
