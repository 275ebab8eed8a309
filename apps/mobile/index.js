import './bundling/start'
