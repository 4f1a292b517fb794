from dev.sandbox.providers import create_provider_blueprint

blueprint = create_provider_blueprint("identity")
