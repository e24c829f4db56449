import { Component } from "react";

/** Shows `<Fallback onRetry />` in place of children that failed to render. */
class ErrorBoundary extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    render() {
        const { Fallback, children } = this.props;
        return this.state.hasFailed ? (
            <Fallback onRetry={() => this.setState({ hasFailed: false })} />
        ) : (
            children
        );
    }
}

export default ErrorBoundary;
