import ts from 'typescript';

const PRINTABLE = ts.TypeFlags.StringLike | ts.TypeFlags.NumberLike;

/** A string or number outside <Text> crashes a phone, while a browser shows it without complaint. */
export const noRawText = {
  meta: {
    type: 'problem',
    messages: { raw: 'This can be a string or a number, which must be inside <Text>.' },
  },
  create(context) {
    const { getTypeAtLocation } = context.sourceCode.parserServices;
    return {
      'JSXElement > JSXExpressionContainer'(node) {
        const element = context.sourceCode.getText(node.parent.openingElement.name);
        if (element.endsWith('Text') || node.expression.type === 'JSXEmptyExpression') return;
        const type = getTypeAtLocation(node.expression);
        const members = type.isUnion() ? type.types : [type];
        // Only ReactNode holds a bigint. It is checked where it is passed in.
        if (members.some(member => member.flags & ts.TypeFlags.BigInt)) return;
        if (members.some(member => member.flags & PRINTABLE)) {
          context.report({ node, messageId: 'raw' });
        }
      },
    };
  },
};
