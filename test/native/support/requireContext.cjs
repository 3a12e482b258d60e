/** A Babel plugin: Jest lacks Metro's `require.context`, and expo-router ships one for Node. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (!call.get('callee').matchesPattern('require.context')) return;
      const [folder, ...options] = call.node.arguments;
      call.replaceWith(template.expression.ast`
        require('expo-router/internal/testing').requireContext(
          require('node:path').resolve(__dirname, ${folder}),
          ${options},
        )
      `);
    },
  },
});
