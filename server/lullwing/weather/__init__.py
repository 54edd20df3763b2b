"""The production weather source, computed from GFS model files and observation feeds."""
